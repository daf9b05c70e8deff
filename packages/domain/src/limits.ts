/** Input limits shared by the API contract and the form rules. Lengths are in characters, amounts in minor units. */
export const LIMITS = {
  nameLength: 80,
  labelLength: 40,
  addressLength: 200,
  noteLength: 300,
  descriptionLength: 500,
  searchLength: 80,
  emailLength: 254,
  phoneLength: 32,
  plateLength: 12,
  promoCodeLength: 32,
  payCodeLength: 512,
  signInCodeLength: 6,
  deliveryCodeLength: 4,
  codeAttempts: 5,
  orderLines: 100,
  lineQuantity: 99,
  itemOptions: 100,
  preparationMinutes: 180,
  addressesPerUser: 50,
  cardsPerUser: 10,
  pageSize: 100,
  amount: 1_000_000_000,
  photoBytes: 8 * 1024 * 1024,
  photoPixels: 40_000_000,
} as const;

export const MINIMUM_PURCHASE_AGE = 18;

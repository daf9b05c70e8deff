import type { CountryCode, Currency } from './countries.ts';
import type { MerchantCategory } from './enums.ts';
import { DomainError } from './errors.ts';
import { formatDecimalAmount } from './money.ts';
import { NUMERIC_CURRENCY_CODES } from './regional-settings.ts';
import { removeDiacritics } from './text.ts';

/** Codec for EMVCo merchant-presented QR payloads (EMV QRCPS MPM 1.1). */

const TAG = {
  format: '00',
  initiationMethod: '01',
  merchantAccount: '26',
  category: '52',
  currency: '53',
  amount: '54',
  country: '58',
  name: '59',
  city: '60',
  additionalData: '62',
  checksum: '63',
} as const;
const ACCOUNT_TAG = { scheme: '00', merchantCode: '01' } as const;
const REFERENCE_TAG = '05';
const SCHEME_ID = 'app.superapp.pay';
const CHECKSUM_PREFIX = `${TAG.checksum}04`;

/** ISO 18245 merchant category codes. */
const CATEGORY_CODES: Record<MerchantCategory, string> = {
  restaurant: '5812',
  supermarket: '5411',
  convenience: '5499',
  pharmacy: '5912',
  shop: '5399',
  other: '5999',
};

export const MERCHANT_CODE_LENGTH = 6;
export const REQUEST_CODE_LENGTH = 8;

export interface PayCodeContent {
  merchantCode: string;
  name: string;
  city: string;
  category: MerchantCategory;
  country: CountryCode;
  currency: Currency;
  /** Present in a single-use, per-amount code. */
  request?: { code: string; amount: number };
}

export interface PayCodeReference {
  kind: 'merchant' | 'request';
  code: string;
}

/** CRC-16/CCITT-FALSE of the UTF-8 bytes, as four uppercase hexadecimal digits. */
export function calculateChecksum(text: string): string {
  let checksum = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    checksum ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      checksum = ((checksum << 1) ^ (checksum & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return checksum.toString(16).toUpperCase().padStart(4, '0');
}

function encodeField(tag: string, value: string): string {
  return `${tag}${String(value.length).padStart(2, '0')}${value}`;
}

function transliterateText(text: string, maxLength: number): string {
  return (
    removeDiacritics(text)
      .replace(/[^ -~]/g, '')
      .trim()
      .slice(0, maxLength)
      .trim() || '-'
  );
}

export function encodePayCode(content: PayCodeContent): string {
  const { request } = content;
  const account =
    encodeField(ACCOUNT_TAG.scheme, SCHEME_ID) + encodeField(ACCOUNT_TAG.merchantCode, content.merchantCode);
  const payload = [
    encodeField(TAG.format, '01'),
    encodeField(TAG.initiationMethod, request ? '12' : '11'),
    encodeField(TAG.merchantAccount, account),
    encodeField(TAG.category, CATEGORY_CODES[content.category]),
    encodeField(TAG.currency, NUMERIC_CURRENCY_CODES[content.currency]),
    request ? encodeField(TAG.amount, formatDecimalAmount(request.amount)) : '',
    encodeField(TAG.country, content.country),
    encodeField(TAG.name, transliterateText(content.name, 25)),
    encodeField(TAG.city, transliterateText(content.city, 15)),
    request ? encodeField(TAG.additionalData, encodeField(REFERENCE_TAG, request.code)) : '',
    CHECKSUM_PREFIX,
  ].join('');
  return payload + calculateChecksum(payload);
}

/** Splits tag-length-value data. Lengths count code points. */
export function decodeFields(data: string): Map<string, string> {
  const characters = Array.from(data);
  const fields = new Map<string, string>();
  for (let offset = 0; offset < characters.length;) {
    const header = characters.slice(offset, offset + 4).join('');
    const endOffset = offset + 4 + Number(header.slice(2));
    if (!/^\d{4}$/.test(header) || endOffset > characters.length) {
      throw createPayCodeError('pay_code_damaged', `has a malformed field at offset=${offset}`);
    }
    fields.set(header.slice(0, 2), characters.slice(offset + 4, endOffset).join(''));
    offset = endOffset;
  }
  return fields;
}

function createPayCodeError(code: 'pay_code_damaged' | 'pay_code_foreign', problem: string): DomainError {
  return new DomainError(code, `payCode ${problem}`, { field: 'payCode' });
}

/** Reads a scanned payload or a typed short code. The name and amount in a payload are never trusted. */
export function decodePayCode(text: string): PayCodeReference {
  const payload = text.trim();
  if (!payload.startsWith(encodeField(TAG.format, '01'))) {
    const code = payload.replace(/[\s-]/g, '').toUpperCase();
    if (!/^[A-Z\d]{1,12}$/.test(code))
      throw createPayCodeError('pay_code_foreign', 'is not an EMVCo payload or a short code');
    return { kind: code.length === REQUEST_CODE_LENGTH ? 'request' : 'merchant', code };
  }

  const checkedText = payload.slice(0, -4);
  if (!checkedText.endsWith(CHECKSUM_PREFIX) || calculateChecksum(checkedText) !== payload.slice(-4).toUpperCase()) {
    throw createPayCodeError('pay_code_damaged', 'has a missing or incorrect checksum');
  }
  const fields = decodeFields(payload);
  const accountData = fields.get(TAG.merchantAccount) ?? '';
  const merchantCode = accountData.startsWith(encodeField(ACCOUNT_TAG.scheme, SCHEME_ID))
    ? decodeFields(accountData).get(ACCOUNT_TAG.merchantCode)
    : undefined;
  if (!merchantCode) throw createPayCodeError('pay_code_foreign', `has no merchant account of scheme=${SCHEME_ID}`);
  const requestCode = decodeFields(fields.get(TAG.additionalData) ?? '').get(REFERENCE_TAG);
  return requestCode ? { kind: 'request', code: requestCode } : { kind: 'merchant', code: merchantCode };
}

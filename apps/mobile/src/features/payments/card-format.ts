/** `Visa 4242`. */
export function formatCard({ brand, last4 }: { brand: string; last4: string }): string {
  return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${last4}`;
}

/** Groups the typed digits in fours. */
export function formatCardNumberInput(text: string): string {
  return text
    .replace(/\D/g, '')
    .slice(0, 19)
    .replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** Pads a one-digit month and inserts the slash of `MM/YY`, which numeric keypads lack. */
export function formatExpiryInput(text: string): string {
  return text.replace(/^([2-9]|1(?=\/))/, '0$1').replace(/^(0[1-9]|1[0-2])(\d+)$/, '$1/$2');
}

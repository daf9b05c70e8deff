import { randomInt } from 'node:crypto';

/** Omits 0, 1, I, L and O, which are easily confused when read aloud or typed. */
const UNAMBIGUOUS_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateNumericCode(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

export function generateAlphanumericCode(length: number): string {
  return Array.from({ length }, () => UNAMBIGUOUS_CHARACTERS[randomInt(UNAMBIGUOUS_CHARACTERS.length)]).join('');
}

/** Converts a typed order or receipt number, such as `#ab-12`, to its stored form. */
export function normalizeTypedCode(text: string): string {
  return text.replace(/[#\s-]/g, '').toUpperCase();
}

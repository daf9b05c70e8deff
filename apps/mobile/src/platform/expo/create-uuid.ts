import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers provide `randomUUID` only in secure contexts, which excludes HTTP on a local network. */
export function createUuid(): string {
  const digits = Array.from(getRandomValues(new Uint8Array(16)), (byte, index) => {
    const value = index === 6 ? (byte & 0x0f) | 0x40 : index === 8 ? (byte & 0x3f) | 0x80 : byte;
    return value.toString(16).padStart(2, '0');
  });
  return digits.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

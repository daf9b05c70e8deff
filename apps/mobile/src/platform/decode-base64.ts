/** Line breaks in `base64` are ignored. */
export function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64.replace(/\s/g, '')), (character) => character.charCodeAt(0));
}

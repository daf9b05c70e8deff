import type { Place } from '@superapp/domain/contract/primitives.ts';

/** Keeps only the fields of `Place`, trimmed. */
export function normalizePlace({ lat, lng, text, note }: Place): Required<Place> {
  return { lat, lng, text: text.trim(), note: note?.trim() || null };
}

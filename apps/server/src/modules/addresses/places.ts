import type { Place } from '@superapp/domain/contract/primitives.ts';
import { trimToNull } from '@superapp/domain/text.ts';

/** Keeps only the fields of `Place`, trimmed. */
export function normalizePlace({ lat, lng, text, note }: Place): Required<Place> {
  return { lat, lng, text: text.trim(), note: trimToNull(note) };
}

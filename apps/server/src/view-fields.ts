import type { RatingSummary } from '@superapp/domain/contract/primitives.ts';

export function summarizeRating({
  ratingSum,
  ratingCount,
}: {
  ratingSum: number | null;
  ratingCount: number | null;
}): RatingSummary {
  return {
    average: ratingCount ? Math.round((10 * (ratingSum ?? 0)) / ratingCount) / 10 : null,
    count: ratingCount ?? 0,
  };
}

const NAME_PARTICLE_PATTERN = /^(de|del|la|las|los|y)$/i;

/** The form of a name that other users see: `Carlos M.` Particles and symbols are not initials. */
export function abbreviateName(fullName: string): string {
  const [firstName = '', ...otherWords] = fullName.split(/\s+/);
  const secondName = otherWords.find((word) => /^[\p{L}\d]/u.test(word) && !NAME_PARTICLE_PATTERN.test(word));
  return secondName ? `${firstName} ${Array.from(secondName)[0]?.toUpperCase()}.` : firstName;
}

export function formatTimestamp(date: Date | null): string | null {
  return date?.toISOString() ?? null;
}

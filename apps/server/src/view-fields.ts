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

/** The form of a name that other users see: `Carlos M.` */
export function abbreviateName(fullName: string): string {
  const [firstName = '', secondName] = fullName.split(/\s+/);
  return secondName ? `${firstName} ${Array.from(secondName)[0]?.toUpperCase()}.` : firstName;
}

export function formatTimestamp(date: Date | null): string | null {
  return date?.toISOString() ?? null;
}

import { getImageUrl } from '@superapp/domain/media-urls.ts';

/** Predicts a record after a PATCH request with the body `changes`. */
export function applyChanges<Target extends { imageUrl: string | null }>(
  record: Target,
  { imageId, ...changes }: NoInfer<Partial<Target>> & { imageId?: string | null } = {},
): Target {
  return { ...record, ...changes, ...(imageId !== undefined && { imageUrl: getImageUrl(imageId) }) };
}

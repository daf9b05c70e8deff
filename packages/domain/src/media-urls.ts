export function getImageUrl(imageId: string | null): string | null {
  return imageId && `/images/${imageId}`;
}

export function getPhotoUrl(photoId: string | null): string | null {
  return photoId && `/photos/${photoId}`;
}

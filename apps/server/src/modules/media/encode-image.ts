import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

function throwInvalidImage(): never {
  throw new DomainError(
    'invalid_image',
    `body is not a complete image in one of the formats ${ACCEPTED_FORMATS.join(', ')}`,
    { field: 'photo' },
  );
}

/** Re-encodes an upload as upright WebP without metadata, no larger than `maxSizePx` on either side. */
export async function encodeImage(upload: Buffer, maxSizePx: number): Promise<Buffer> {
  if (upload.length === 0) throwInvalidImage();
  // Loaded on first use: libvips adds tens of megabytes to a process that may never receive an upload.
  const { default: sharp } = await import('sharp');
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImage();
  if (width * height > LIMITS.photoPixels) {
    throw new DomainError('image_too_large', `Image of ${width}x${height} exceeds ${LIMITS.photoPixels} pixels`, {
      field: 'photo',
    });
  }
  return image
    .autoOrient()
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 75, effort: 2 })
    .toBuffer()
    .catch(throwInvalidImage);
}

import { DomainError } from '@superapp/domain/errors.ts';
import { sql, type SqlBool } from 'kysely';
import type { ServerContext, Transaction } from '../../context.ts';
import { encodeImage } from './encode-image.ts';

const IMAGE_SIZE_PX = 960;
/** Older unattached images of the same merchant are deleted, which bounds the storage that it can fill. */
const MAX_UNATTACHED_IMAGES = 50;

export const IS_IMAGE_UNATTACHED = sql<SqlBool>`NOT EXISTS (SELECT FROM items WHERE image_id = images.id)
  AND NOT EXISTS (SELECT FROM merchants WHERE image_id = images.id)`;

export async function storeMerchantImage(
  { db, clock }: ServerContext,
  merchantId: string,
  upload: Buffer,
): Promise<{ id: string }> {
  const content = await encodeImage(upload, IMAGE_SIZE_PX);
  const excessImages = db
    .selectFrom('images')
    .select('id')
    .where('merchantId', '=', merchantId)
    .where(IS_IMAGE_UNATTACHED)
    .orderBy('createdAt', 'desc')
    .offset(MAX_UNATTACHED_IMAGES - 1)
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('images').where('id', 'in', excessImages).execute();
  return db
    .insertInto('images')
    .values({ merchantId, content, createdAt: clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Checks that the merchant uploaded the image, if one is given, and blocks its deletion until the commit. */
export async function lockMerchantImage(
  { db }: Transaction,
  merchantId: string,
  imageId: string | null | undefined,
): Promise<void> {
  if (!imageId) return;
  await db
    .selectFrom('images')
    .select('id')
    .where(({ and }) => and({ id: imageId, merchantId }))
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () =>
        new DomainError('invalid_image', `imageId=${imageId} is not an upload of this merchant`, { field: 'imageId' }),
    );
}

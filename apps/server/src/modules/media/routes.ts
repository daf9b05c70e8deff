import { DomainError } from '@superapp/domain/errors.ts';
import { randomUUID } from 'node:crypto';
import { runCommand } from '../../command.ts';
import { RawResponse, type RouteHandlers } from '../../http/route-handlers.ts';
import { encodeImage } from './encode-image.ts';

const PHOTO_SIZE_PX = 1280;
/** Older unattached photos of the same user are deleted, which bounds the storage that one account can fill. */
const MAX_UNATTACHED_PHOTOS = 20;

export const MEDIA_HANDLERS = {
  async 'GET /images/{imageId}'({ context, params: { imageId } }) {
    const { content } = await context.db
      .selectFrom('images')
      .select('content')
      .where('id', '=', imageId)
      .executeTakeFirstOrThrow(() => new DomainError('not_found', `imageId=${imageId} does not exist`));
    return new RawResponse(content, {
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  },
  async 'POST /photos'(request) {
    const { userId } = request.actor;
    const content = await encodeImage(request.body, PHOTO_SIZE_PX);
    const id = randomUUID();
    await runCommand(request, id, async ({ db, now }) => {
      const excessPhotos = db
        .selectFrom('photos')
        .select('id')
        .where('userId', '=', userId)
        .where('orderId', 'is', null)
        .orderBy('createdAt', 'desc')
        .offset(MAX_UNATTACHED_PHOTOS - 1);
      await db.deleteFrom('photos').where('id', 'in', excessPhotos).where('orderId', 'is', null).execute();
      await db.insertInto('photos').values({ id, userId, content, createdAt: now }).execute();
    });
    return { id };
  },
  async 'GET /photos/{photoId}'({ context, actor, params: { photoId } }) {
    const photo = await context.db
      .selectFrom('photos')
      .leftJoin('orders', 'orders.id', 'photos.orderId')
      .select(['content', 'userId', 'customerId', 'courierId'])
      .where('photos.id', '=', photoId)
      .executeTakeFirst();
    if (
      !photo ||
      (actor.role !== 'admin' && ![photo.userId, photo.customerId, photo.courierId].includes(actor.userId))
    ) {
      throw new DomainError('not_found', `photoId=${photoId} does not exist or is not visible to the caller`);
    }
    return new RawResponse(photo.content, { 'content-type': 'image/webp' });
  },
} satisfies Partial<RouteHandlers>;

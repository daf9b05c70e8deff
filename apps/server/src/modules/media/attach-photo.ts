import { DomainError } from '@superapp/domain/errors.ts';
import type { Transaction } from '../../context.ts';

/** Binds an uploaded photo to one order. Only its uploader can, and it cannot move to another order. */
export async function attachPhoto(
  { db }: Transaction,
  userId: string,
  photoId: string,
  orderId: string,
): Promise<void> {
  await db
    .updateTable('photos')
    .set({ orderId })
    .where(({ and }) => and({ id: photoId, userId }))
    .where((builder) => builder('orderId', 'is', null).or('orderId', '=', orderId))
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new DomainError('invalid_input', `photoId=${photoId} is not an unattached photo of the caller`, {
          field: 'photoId',
        }),
    );
}

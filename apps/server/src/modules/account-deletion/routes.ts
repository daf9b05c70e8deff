import type { RouteHandlers } from '../../http/route-handlers.ts';
import { deleteAccount, previewDeletion } from './delete-account.ts';

export const ACCOUNT_DELETION_HANDLERS = {
  'GET /me/deletion-preview': ({ context, actor }) => previewDeletion(context.db, actor.userId),
  async 'DELETE /me'({ context, actor }) {
    await deleteAccount(context, actor.userId);
    return {};
  },
} satisfies Partial<RouteHandlers>;

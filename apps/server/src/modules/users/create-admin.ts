import { DomainError } from '@superapp/domain/errors.ts';
import type { Database } from '../../db/database.ts';
import { parseDestination } from '../auth/destinations.ts';
import { upsertUser } from './sign-in.ts';

/** Makes the owner of an e-mail address or international phone number an admin. Returns the normalised address. */
export function createAdmin(db: Database, emailOrPhone: string): Promise<string> {
  const destination = parseDestination(emailOrPhone.includes('@') ? { email: emailOrPhone } : { phone: emailOrPhone });
  return db.transaction().execute(async (transaction) => {
    const { id, role } = await upsertUser(transaction, destination);
    if (role !== 'customer' && role !== 'admin') {
      throw new DomainError(
        'role_request_not_allowed',
        `${destination.address} has role=${role}; an admin needs a separate account`,
      );
    }
    await transaction.updateTable('users').set({ role: 'admin', suspended: false }).where('id', '=', id).execute();
    return destination.address;
  });
}

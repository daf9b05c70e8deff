import type { Contact } from '@superapp/domain/contract/admin-partners.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { formatPhone } from '../sign-in/format-phone.ts';
import { useAdminTexts } from './texts.ts';

export function formatContactDetails({ phone, email }: Contact): string {
  return joinDetails(phone && formatPhone(phone), email);
}

export function useFormatContactName(): (contact: Contact) => string {
  const translate = useAdminTexts();
  return (contact) => contact.name || translate(formatContactDetails(contact) ? 'unnamedUser' : 'deletedUser');
}

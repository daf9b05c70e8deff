import type { IllustrationName } from '../../ui/images.tsx';

export const REQUESTABLE_ROLES = ['courier', 'merchant_staff'] as const;

export const ROLE_ILLUSTRATIONS = {
  customer: 'shop',
  courier: 'scooter',
  merchant_staff: 'store',
} as const satisfies Record<string, IllustrationName>;

import { defineTexts } from '../../i18n/i18n.ts';

/** The texts that a role's first screen needs. The others load with the account screens. */
export const useAccountSummaryTexts = defineTexts('accountSummary', {
  en: {
    profile: 'Profile',
    'pending.courier': 'Your courier application is under review. You can order in the meantime.',
    'pending.merchant_staff': 'Your merchant application is under review. You can order in the meantime.',
    rejected: "Your application wasn't approved. {{reason}}",
  },
  es: {
    profile: 'Perfil',
    'pending.courier': 'Tu solicitud de repartidor está en revisión. Mientras tanto puedes hacer pedidos.',
    'pending.merchant_staff': 'La solicitud de tu comercio está en revisión. Mientras tanto puedes hacer pedidos.',
    rejected: 'Tu solicitud no fue aprobada. {{reason}}',
  },
});

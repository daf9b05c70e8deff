import { defineTexts } from '../../i18n/i18n.ts';

export const useBackOfficeTexts = defineTexts('backOffice', {
  en: {
    reason: 'Reason',
    commonReasons: 'Common reasons',
    refund: 'Refund',
    refundPayment: 'Refund payment #{{number}}',
    refundAmount: 'Amount to refund',
    refundedAmount: '{{amount}} refunded',
    cardRefundHint: "Up to {{amount}}. It returns to the customer's card.",
    walletRefundHint: "Up to {{amount}}. It goes to the customer's wallet.",
    bearer: 'Who bears the cost',
    'bearer.platform': 'Platform',
    'bearer.merchant': 'Merchant',
    'bearer.courier': 'Courier',
  },
  es: {
    reason: 'Motivo',
    commonReasons: 'Motivos frecuentes',
    refund: 'Reembolsar',
    refundPayment: 'Reembolsar el pago #{{number}}',
    refundAmount: 'Monto a reembolsar',
    refundedAmount: 'Reembolso de {{amount}}',
    cardRefundHint: 'Hasta {{amount}}. Regresa a la tarjeta del cliente.',
    walletRefundHint: 'Hasta {{amount}}. Va a la billetera del cliente.',
    bearer: 'Quién asume el costo',
    'bearer.platform': 'Plataforma',
    'bearer.merchant': 'Comercio',
    'bearer.courier': 'Repartidor',
  },
});

/** The names of the lines of a merchant's statement, on screen and in its export. */
export const STATEMENT_LINE_NAMES = {
  en: {
    order: 'Order',
    counter_payment: 'QR payment',
    cashback: 'Cashback',
    cashback_reversal: 'Cashback returned',
    refund: 'Refund',
    payout: 'Payout to you',
    debt_collection: 'Payment from you',
    settlement_reversal: 'Payment record corrected',
  },
  es: {
    order: 'Pedido',
    counter_payment: 'Pago con QR',
    cashback: 'Cashback',
    cashback_reversal: 'Cashback devuelto',
    refund: 'Reembolso',
    payout: 'Liquidación recibida',
    debt_collection: 'Pago que hiciste',
    settlement_reversal: 'Registro de pago anulado',
  },
};

export type StatementLineType = keyof typeof STATEMENT_LINE_NAMES.en;
export const STATEMENT_LINE_TYPES = Object.keys(STATEMENT_LINE_NAMES.en) as StatementLineType[];

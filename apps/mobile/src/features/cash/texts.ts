import { defineTexts } from '../../i18n/i18n.ts';

export const useCashTexts = defineTexts('cash', {
  en: {
    title: 'Cash to your door',
    question: 'How much do you need?',
    explanation: "We charge your card only when you type your code on the courier's phone.",
    amount: 'Amount',
    limits: '{{minimum}} to {{maximum}} per request. {{remaining}} left today.',
    request: 'Request cash',
    dailyLimitReached: "You've reached today's limit. You can request more tomorrow.",
    otherAddressRequired: 'Choose another address to continue.',
  },
  es: {
    title: 'Efectivo a tu puerta',
    question: '¿Cuánto necesitas?',
    explanation: 'Cobramos a tu tarjeta solo cuando escribes tu código en el teléfono del repartidor.',
    amount: 'Monto',
    limits: 'De {{minimum}} a {{maximum}} por solicitud. Hoy te quedan {{remaining}}.',
    request: 'Pedir efectivo',
    dailyLimitReached: 'Llegaste al límite de hoy. Mañana podrás pedir más.',
    otherAddressRequired: 'Elige otra dirección para continuar.',
  },
});

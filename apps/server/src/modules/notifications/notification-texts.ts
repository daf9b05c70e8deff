import type { NotificationData } from '@superapp/domain/contract/contact.ts';
import type { Language } from '@superapp/domain/countries.ts';
import { MERCHANT_RESPONSE_TIMEOUT_MS, OFFER_TTL_MS, SECOND_MS } from '@superapp/domain/timeouts.ts';

/** Each language has a title and a body. `{number}` stands for the order's short number. */
export interface NotificationTemplate extends Record<Language, readonly [title: string, body: string]> {
  audience: NotificationData['audience'];
  /** Defaults to `order`. */
  subject?: NotificationData['subject'];
  ttlSeconds?: number;
}

export const NOTIFICATION_TEMPLATES = {
  new_order: {
    audience: 'merchant',
    ttlSeconds: MERCHANT_RESPONSE_TIMEOUT_MS / SECOND_MS,
    es: ['Nuevo pedido #{number}', 'Tienes 5 minutos para aceptarlo.'],
    en: ['New order #{number}', 'You have 5 minutes to accept it.'],
  },
  merchant_order_cancelled: {
    audience: 'merchant',
    es: ['Pedido #{number} cancelado', 'Ya no hace falta prepararlo.'],
    en: ['Order #{number} cancelled', 'You no longer need to prepare it.'],
  },
  job_offer: {
    audience: 'courier',
    subject: 'offer',
    ttlSeconds: OFFER_TTL_MS / SECOND_MS,
    es: ['Tienes una oferta', 'Ábrela antes de que venza.'],
    en: ['You have a job offer', 'Open it before it expires.'],
  },
  job_ready: {
    audience: 'courier',
    es: ['Pedido #{number} listo', 'Ya puedes recogerlo.'],
    en: ['Order #{number} is ready', 'You can pick it up now.'],
  },
  job_ended: {
    audience: 'courier',
    es: ['Ya no tienes el trabajo #{number}', 'Fue cancelado o reasignado.'],
    en: ['Job #{number} is no longer yours', 'It was cancelled or reassigned.'],
  },
  message_from_customer: {
    audience: 'courier',
    subject: 'chat',
    es: ['Tu cliente te escribió', 'Abre el chat del trabajo #{number}.'],
    en: ['Your customer wrote to you', 'Open the chat of job #{number}.'],
  },
  message_from_courier: {
    audience: 'customer',
    subject: 'chat',
    es: ['Tienes un mensaje nuevo', 'Abre el chat para leerlo.'],
    en: ['You have a new message', 'Open the chat to read it.'],
  },
  order_accepted: {
    audience: 'customer',
    es: ['Pedido aceptado', 'Ya están preparando tu pedido #{number}.'],
    en: ['Order accepted', 'Your order #{number} is being prepared.'],
  },
  courier_assigned: {
    audience: 'customer',
    es: ['Ya tienes repartidor', 'Sigue tu pedido #{number} en el mapa.'],
    en: ['You have a courier', 'Follow order #{number} on the map.'],
  },
  order_picked_up: {
    audience: 'customer',
    es: ['Tu pedido va en camino', 'Ten a mano tu código de entrega.'],
    en: ['Your order is on its way', 'Have your delivery code ready.'],
  },
  courier_arrived: {
    audience: 'customer',
    es: ['Tu repartidor llegó', 'Sal a recibir tu pedido #{number}.'],
    en: ['Your courier is here', 'Meet them for order #{number}.'],
  },
  order_delivered: {
    audience: 'customer',
    es: ['Pedido entregado', 'Cuéntanos cómo te fue.'],
    en: ['Order delivered', 'Tell us how it went.'],
  },
  driver_assigned: {
    audience: 'customer',
    es: ['Tu conductor va en camino', 'Revisa el modelo y la placa antes de subir.'],
    en: ['Your driver is on the way', 'Check the model and plate before you get in.'],
  },
  driver_arrived: {
    audience: 'customer',
    es: ['Tu conductor llegó', 'Dale tu código para iniciar el viaje.'],
    en: ['Your driver is here', 'Give them your code to start the trip.'],
  },
  trip_ended: {
    audience: 'customer',
    es: ['Llegaste a tu destino', 'Cuéntanos cómo estuvo el viaje.'],
    en: ['You have arrived', 'Tell us how the trip went.'],
  },
  trip_cancelled: {
    audience: 'customer',
    es: ['Viaje cancelado', 'Abre la app para ver el motivo.'],
    en: ['Trip cancelled', 'Open the app to see why.'],
  },
  order_cancelled: {
    audience: 'customer',
    es: ['No pudimos completar tu pedido #{number}', 'Abre la app para ver el motivo.'],
    en: ["We couldn't complete order #{number}", 'Open the app to see why.'],
  },
  line_removed: {
    audience: 'customer',
    es: ['Un producto se agotó', 'Lo quitamos de tu pedido #{number} y no te lo cobraremos.'],
    en: ['An item sold out', "We removed it from order #{number} and won't charge for it."],
  },
  code_reissued: {
    audience: 'customer',
    es: ['Tienes un código nuevo', 'Ábrelo en tu pedido #{number}.'],
    en: ['You have a new code', 'Find it in order #{number}.'],
  },
  order_refunded: {
    audience: 'customer',
    es: ['Reembolso en camino', 'Revisa el detalle en tu pedido #{number}.'],
    en: ['Refund on its way', 'See the details in order #{number}.'],
  },
} as const satisfies Record<string, NotificationTemplate>;

export type NotificationKind = keyof typeof NOTIFICATION_TEMPLATES;

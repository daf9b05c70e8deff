import { defineTexts } from '../../i18n/i18n.ts';

export const useNotificationTexts = defineTexts('notifications', {
  en: {
    disabled: "Notifications are off, so you'll see updates only while the app is open.",
    enable: 'Turn on',
    'channel.orders': 'Order updates',
    'channel.requests': 'New orders and job offers',
    'channel.messages': 'Chat messages',
  },
  es: {
    disabled: 'Las notificaciones están apagadas: solo verás novedades con la app abierta.',
    enable: 'Activar',
    'channel.orders': 'Estado de tus pedidos',
    'channel.requests': 'Pedidos y ofertas nuevos',
    'channel.messages': 'Mensajes del chat',
  },
});

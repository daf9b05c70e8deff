import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Chat: { orderId: string };
  }
}

export const CHAT_SCREEN: ScreenDefinition = {
  name: 'Chat',
  path: 'chat/:orderId',
  component: createLazyComponent(async () => (await import('./chat-screen.tsx')).ChatScreen),
};

import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Chat: { orderId: string };
  }
}

export const CHAT_SCREEN: ScreenDefinition = {
  name: 'Chat',
  path: 'chat/:orderId',
  component: createDeferredComponent('ChatScreen'),
};

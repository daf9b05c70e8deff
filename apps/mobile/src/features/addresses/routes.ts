import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    /** With `addressId`, the screen edits that saved address. */
    Address: { addressId?: string } | undefined;
  }
}

export const ADDRESS_SCREEN: ScreenDefinition = {
  name: 'Address',
  path: 'address/:addressId?',
  component: createLazyComponent(async () => (await import('./address-screen.tsx')).AddressScreen),
};

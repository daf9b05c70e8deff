import { loadDeferredComponents } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyGazetteerComponent } from '../../platform/lazy-gazetteer.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    /** With `addressId`, the screen edits that saved address. */
    Address: { addressId?: string } | undefined;
  }
}

export const ADDRESS_SCREEN: ScreenDefinition = {
  name: 'Address',
  path: 'address/:addressId?',
  component: createLazyGazetteerComponent(async () => (await loadDeferredComponents()).AddressScreen),
};

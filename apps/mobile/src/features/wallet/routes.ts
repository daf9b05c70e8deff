import WalletIcon from 'lucide-react-native/icons/wallet';
import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { useWalletTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Receipts: undefined;
    OtherWallet: { currency: string };
  }
}

export const WALLET_TAB: TabDefinition = {
  name: 'Wallet',
  path: 'wallet',
  icon: WalletIcon,
  useLabel: () => useWalletTexts()('wallet'),
  component: createDeferredComponent('WalletScreen'),
};

export const WALLET_SCREENS: ScreenDefinition[] = [
  {
    name: 'OtherWallet',
    path: 'wallet/:currency',
    component: createDeferredComponent('OtherWalletScreen'),
  },
  {
    name: 'Receipts',
    path: 'receipts',
    component: createDeferredComponent('ReceiptsScreen'),
  },
];

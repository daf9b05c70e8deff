import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';
import { useWalletTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    OtherWallet: { currency: string };
  }
}

export const WALLET_TAB: TabDefinition = {
  name: 'Wallet',
  path: 'wallet',
  icon: WalletIcon,
  useLabel: () => useWalletTexts()('wallet'),
  component: createLazyComponent(async () => (await import('./wallet-screen.tsx')).WalletScreen),
};

export const WALLET_SCREENS: ScreenDefinition[] = [
  {
    name: 'OtherWallet',
    path: 'wallet/:currency',
    component: createLazyComponent(async () => (await import('./wallet-screen.tsx')).OtherWalletScreen),
  },
];

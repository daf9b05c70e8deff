export { ShopReceiptsScreen } from './shop-receipts-screen.tsx';

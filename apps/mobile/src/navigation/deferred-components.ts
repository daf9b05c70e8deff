/**
 * Everything that sign-in and Home do not need. It is one chunk, because Expo moves every module that two lazy chunks
 * share into a file that loads at start.
 */
export { CreditsScreen } from '../features/account/credits-screen.tsx';
export { DeleteAccountScreen } from '../features/account/delete-account-screen.tsx';
export { ProfileScreen } from '../features/account/profile-screen.tsx';
export { RoleRequestScreen } from '../features/account/role-request-screen.tsx';
export { AddressScreen } from '../features/addresses/address-screen.tsx';
export { PlacePickerSheet } from '../features/addresses/place-picker-sheet.tsx';
export { CashScreen } from '../features/cash/cash-screen.tsx';
export { ChatScreen } from '../features/chat/chat-screen.tsx';
export { CheckoutScreen } from '../features/checkout/checkout-screen.tsx';
export { ErrandCheckoutScreen } from '../features/errands/errand-checkout-screen.tsx';
export { ErrandScreen } from '../features/errands/errand-screen.tsx';
export { MarketplaceScreen } from '../features/marketplace/marketplace-screen.tsx';
export { MerchantListScreen } from '../features/merchants/merchant-list-screen.tsx';
export { MerchantScreen } from '../features/merchants/merchant-screen.tsx';
export { PushListener } from '../features/notifications/push-listener.ts';
export { OrderReceiptScreen } from '../features/order-history/order-receipt-screen.tsx';
export { OrdersScreen } from '../features/order-history/orders-screen.tsx';
export { ConfirmPaymentScreen } from '../features/pay-at-shop/confirm-payment-screen.tsx';
export { ReceiptScreen } from '../features/pay-at-shop/receipt-screen.tsx';
export { ScanScreen } from '../features/pay-at-shop/scan-screen.tsx';
export { PaymentMethodsScreen } from '../features/payments/payment-methods-screen.tsx';
export { RatingScreen } from '../features/rating/rating-screen.tsx';
export { RideScreen } from '../features/rides/ride-screen.tsx';
export { SharedOrderScreen } from '../features/shared-order/shared-order-screen.tsx';
export { TrackingScreen } from '../features/tracking/tracking-screen.tsx';
export { OtherWalletScreen } from '../features/wallet/other-wallet-screen.tsx';
export { ReceiptsScreen } from '../features/wallet/receipts-screen.tsx';
export { WalletScreen } from '../features/wallet/wallet-screen.tsx';
export { AdminNavigator } from './admin-navigator.tsx';
export { CourierNavigator } from './courier-navigator.tsx';
export { MerchantNavigator } from './merchant-navigator.tsx';
export { OnboardingNavigator } from './onboarding-navigator.tsx';

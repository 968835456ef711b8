// What a customer reaches only after sign-in, Home or a menu.
export { AddressEditScreen } from '../features/addresses/address-edit-screen';
export { CompleteProfileScreen } from '../features/auth/public/complete-profile-screen';
export { EmailCodeScreen, ResetPasswordScreen } from '../features/auth/email-code-screens';
export { ResetLinkScreen } from '../features/auth/reset-link-screen';
export { CheckoutScreen } from '../features/checkout/checkout-screen';
export { DealsScreen } from '../features/deals/deals-screen';
export { JoinScreen } from '../features/join/join-screen';
export { OrdersScreen } from '../features/order-history/orders-screen';
export { PayScreen } from '../features/payment/pay-screen';
export { DeleteAccountScreen } from '../features/privacy/delete-account-screen';
export { PrivacyScreen } from '../features/privacy/privacy-screen';
export { ProfileScreen } from '../features/profile/profile-screen';
export { TrackingScreen } from '../features/tracking/tracking-screen';

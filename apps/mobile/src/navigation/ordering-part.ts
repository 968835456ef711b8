// What a customer reaches only after sign-in, Home or a menu.
export { DeleteAccountScreen } from '../features/account/privacy/delete-account-screen';
export { PrivacyScreen } from '../features/account/privacy/privacy-screen';
export {
  EmailCodeScreen,
  ResetPasswordScreen,
} from '../features/account/sign-in/email-code-screens';
export { JoinScreen } from '../features/account/sign-in/join-screen';
export { ResetLinkScreen } from '../features/account/sign-in/reset-link-screen';
export { CompleteProfileScreen } from '../features/common/identity/complete-profile-screen';
export { AddressEditScreen } from '../features/customer/addresses/address-edit-screen';
export { CheckoutScreen } from '../features/customer/checkout/checkout-screen';
export { DealsScreen } from '../features/customer/home/deals-screen';
export { OrdersScreen } from '../features/customer/my-orders/orders-screen';
export { PayScreen } from '../features/customer/payment/pay-screen';
export { TrackingScreen } from '../features/customer/tracking/tracking-screen';
export { ProfileTab } from './profile-tab';

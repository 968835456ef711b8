import { openAuthSessionAsync } from 'expo-web-browser';

export { callPhone } from './call-phone';

/** Resolves when the page is closed or links back to the app. Only the server knows the outcome. */
export async function openPaymentPage(url: string): Promise<void> {
  // Without an ephemeral session, iOS first asks whether the app may use the site "to sign in".
  await openAuthSessionAsync(url, 'fooddelivery://', { preferEphemeralSession: true });
}

import { openAuthSessionAsync } from 'expo-web-browser';

/** Resolves when the page is closed or links back to the app. Only the server knows the outcome. */
export async function openPaymentPage(url: string): Promise<void> {
  const page = new URL(url);
  // Asks this server's own pay page to link back into the app.
  page.searchParams.set('from', 'phone');
  // Without an ephemeral session, iOS first asks whether the app may use the site "to sign in".
  await openAuthSessionAsync(page.href, 'fooddelivery://', { preferEphemeralSession: true });
}

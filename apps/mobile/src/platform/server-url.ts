import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

function findServerUrl(): string {
  const setting = process.env.EXPO_PUBLIC_SERVER_URL;
  if (setting) return setting.replace(/\/+$/, '');

  const metroHost = Constants.expoConfig?.hostUri;
  if (metroHost) return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_PORT}`;

  throw new Error('This build has no server address. Set EXPO_PUBLIC_SERVER_URL and build again.');
}

/** The server's address, with no trailing slash. */
export const serverUrl = findServerUrl();

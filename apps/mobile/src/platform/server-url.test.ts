async function serverUrlWith(setting: string, hostUri?: string) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri } }));
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_SERVER_URL: setting });
  return (await import('./server-url')).serverUrl;
}

afterEach(() => jest.restoreAllMocks());

test('prefers the build setting, without its trailing slash', async () => {
  expect(await serverUrlWith('https://food.example/', 'laptop.example:8081')).toBe(
    'https://food.example',
  );
});

test("in development, uses the bundler's machine", async () => {
  expect(await serverUrlWith('', 'laptop.example:8081')).toBe('http://laptop.example:3000');
});

test('names the setting when a build has no address', async () => {
  await expect(serverUrlWith('')).rejects.toThrow('EXPO_PUBLIC_SERVER_URL');
});

import { queryClient } from '../src/data/query-client';
import { storage } from '../src/platform/storage';

export const onDisk = () => JSON.stringify(storage.keys().map((key) => storage.get(key)));

const inMemory = () =>
  JSON.stringify(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ state }) => state.data),
  );

/** Which of these texts the device holds anywhere, in its cache or in its storage. */
export const keptOf = (...texts: string[]) =>
  texts.filter((text) => (onDisk() + inMemory()).includes(text));

/** Starts to record the phone's requests, and returns a reader of their paths. */
export function watchRequests() {
  const { mock } = jest.spyOn(globalThis, 'fetch');
  return () => mock.calls.map(([url]) => new URL(url as string).pathname);
}

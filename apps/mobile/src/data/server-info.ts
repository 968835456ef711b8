import type { ServerInfo } from '@food-delivery/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { pageData } from '../platform/page-data';
import { serverUrl } from '../platform/server-url';
import { api } from './api';
import { openStored } from './stored';

/** Not in the query cache, which an upgrade drops: prices need it with no network too. */
const storedInfo = openStored<ServerInfo>('server-info');

const useStored = create(() => ({
  info: pageData?.info ?? storedInfo.read() ?? null,
}));

/** Null only before the server has ever answered, and so never for someone signed in. */
export const useServerInfo = () => useStored((state) => state.info);

/** The server may know itself by another name than this device does, such as localhost. */
export function withReachableUrls(text: string): string {
  const publicUrl = useStored.getState().info?.publicUrl ?? serverUrl;
  return text.replaceAll(`${publicUrl}/`, `${serverUrl}/`);
}

export async function loadServerInfo(): Promise<void> {
  const info = await api.getServerInfo();
  storedInfo.write(info);
  // It is nearly always the same, and every price on screen would be drawn again for a new one.
  useStored.setState((known) => ({ info: replaceEqualDeep(known.info, info) }));
}

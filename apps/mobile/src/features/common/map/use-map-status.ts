import { isProblem } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { api } from '../../../data/api';
import { onBackOnline } from '../../../data/connection';
import { withReachableUrls } from '../../../data/server-info';
import type { MapStyle } from '../../../platform/map-props';
import { useScheme } from '../../../ui/color-scheme';

/** A refused key can stay refused for days, so the map is tried again slowly and never in a loop. */
const RETRY_MS = 2 * 60_000;

const useDrawing = create(() => ({ hasFailed: false }));
const forgetFailure = () => useDrawing.setState({ hasFailed: false });
onBackOnline(forgetFailure);

export function reportMapFailure(): void {
  if (useDrawing.getState().hasFailed) return;
  useDrawing.setState({ hasFailed: true });
  setTimeout(forgetFailure, RETRY_MS);
}

/** Null stands for a refusal, so that it is remembered as long as a style would be. */
async function fetchStyle(scheme: 'light' | 'dark'): Promise<MapStyle | null> {
  try {
    return JSON.parse(withReachableUrls(await api.getMapStyle({ query: { scheme } }))) as MapStyle;
  } catch (error) {
    if (isProblem(error)) return null;
    throw error;
  }
}

export function useMapStyle() {
  const scheme = useScheme();
  const hasFailed = useDrawing((state) => state.hasFailed);
  const { data, isError, isPaused } = useQuery({
    queryKey: ['map-style', scheme],
    queryFn: () => fetchStyle(scheme),
    staleTime: RETRY_MS,
    // eslint-disable-next-line no-restricted-syntax -- it tries a refusal again, and follows no data
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
    // It can hold a pass for tiles, which is not written to the device.
    meta: { dependsOn: [], isTransient: true },
  });
  const isDown = hasFailed || data === null;
  return {
    mapStyle: isDown ? undefined : data,
    isDown,
    isUnavailable: isDown || (!data && (isError || isPaused)),
  };
}

/** While the map is down, screens show addresses as text and no ETA. */
export const useIsMapDown = () => useMapStyle().isDown;

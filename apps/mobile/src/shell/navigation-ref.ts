import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { RootParams } from './routes';

export const navigationRef = createNavigationContainerRef<RootParams>();

const onRouteChange = (listener: () => void) => navigationRef.addListener('state', listener);
const screenName = (): string | undefined =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;

/** The screen on top, for what is drawn outside every screen. */
export const useScreenName = () => useSyncExternalStore(onRouteChange, screenName);

/** For what happens outside any screen, such as the tap on a notification that launched the app. */
export function navigateWhenReady<Name extends keyof RootParams>(
  name: Name,
  params: RootParams[Name],
): void {
  function navigate() {
    const isAllowed = navigationRef.getRootState()?.routeNames.includes(name);
    if (isAllowed) navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }
  if (navigationRef.isReady()) {
    navigate();
    return;
  }
  const stop = navigationRef.addListener('ready', () => {
    stop();
    navigate();
  });
}

/** The restaurant side exists only from the render after someone becomes a member, so this waits. */
export function openKitchen(): void {
  function openIfThere() {
    if (!navigationRef.getRootState()?.routeNames.includes('Kitchen')) return;
    stop();
    navigationRef.reset({ routes: [{ name: 'Kitchen' }] });
  }
  const stop = navigationRef.addListener('state', openIfThere);
  openIfThere();
}

function openOrderId() {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'OrderDetail'
    ? (route.params as RootParams['OrderDetail']).orderId
    : undefined;
}

/** The order whose own screen the kitchen has open. */
export const useOpenOrderId = () => useSyncExternalStore(onRouteChange, openOrderId);

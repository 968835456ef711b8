import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';
import { api } from '../data/api';
import { reloadApp } from '../platform/offline-shell';
import { PartScreen, type StandInProps } from './part-stand-ins';
import { toastError } from './toast-error';

/**
 * Components whose code a browser fetches when it is first needed. A phone has it already.
 * `React.lazy` would never try again, and holds its fallback for 300 ms however soon the code comes.
 */
export function lazyPart<Part extends Record<keyof Part, ComponentType<never>>>(
  importPart: () => Promise<Part>,
) {
  const useLoad = create<{ part?: Part; hasFailed: boolean }>(() => ({ hasFailed: false }));
  const screens: Partial<Part> = {};

  const fetchPart = () => importPart().then((part) => useLoad.setState({ part }));

  function load() {
    if (useLoad.getState().part) return;
    useLoad.setState({ hasFailed: false });
    fetchPart().catch(() => useLoad.setState({ hasFailed: true }));
  }

  // A browser may remember a failed import, and an upgraded server has other files. A new page
  // cures both, but is asked for only if the server answers, since this one is better than none.
  function retry() {
    fetchPart()
      .catch(() => api.getHealth().then(reloadApp))
      .catch(toastError);
  }

  function component<Name extends keyof Part>(name: Name, StandIn: ComponentType<StandInProps>) {
    function Lazy(props: object) {
      const { part, hasFailed } = useLoad();
      useEffect(load, []);
      const Loaded = part?.[name] as ComponentType | undefined;
      return Loaded ? <Loaded {...props} /> : <StandIn hasFailed={hasFailed} onRetry={retry} />;
    }
    return Lazy as ComponentType<never> as Part[Name];
  }

  return {
    load,
    component,
    /** Always the same component for a name, so a navigator can ask for it as it renders. */
    screen: <Name extends keyof Part>(name: Name): Part[Name] =>
      (screens[name] ??= component(name, PartScreen)),
  };
}

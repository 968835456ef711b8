import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';
import { useConnection } from '../data/connection';
import { queryClient } from '../data/query-client';
import {
  findOtherBuild,
  hasTriedBuild,
  moveToBuild,
  survivesReload,
  untouchedMs,
} from '../platform/builds';
import { onForegroundChange } from '../platform/foreground';
import { hasUnfinishedWork } from '../ui/unfinished-work';

/** An upgrade also breaks the socket, but someone who is signed out has none. */
const LOOK_EVERY_MS = 15 * 60_000;
const TICK_MS = 5_000;
const UNTOUCHED_MS = 30_000;
const OFFER_AFTER_MS = 60_000;

const useFound = create<{ build?: string }>(() => ({}));

async function lookForBuild() {
  const build = await findOtherBuild();
  useFound.setState({ build });
  return build;
}

/** Looks again first, since a reload with no network can leave no app at all. */
export async function moveToNewBuild(isStillRight: (build: string) => boolean = () => true) {
  const build = await lookForBuild();
  if (build && isStillRight(build)) moveToBuild(build);
}

/** Looks soon after the start and after every change of connection, which an upgrade causes. */
function useLookout() {
  const { isOnline, isLive, isTooOld } = useConnection();
  useEffect(() => {
    if (!isOnline) return;
    const look = () => void lookForBuild().catch(() => undefined);
    const first = setTimeout(look, isTooOld ? 0 : TICK_MS);
    const later = setInterval(look, LOOK_EVERY_MS);
    const stopWatching = onForegroundChange((isInFront) => isInFront && look());
    return () => {
      clearTimeout(first);
      clearInterval(later);
      stopWatching();
    };
  }, [isOnline, isLive, isTooOld]);
}

/**
 * Reloads a tab into the server's build when nobody is using it and nothing would be lost. It tries
 * each build once, so servers that disagree cannot keep it reloading. `isOverdue` says that no such
 * moment has come.
 */
export function useNewBuild(mayReload: () => boolean) {
  useLookout();
  const { build } = useFound();
  const [overdueBuild, setOverdueBuild] = useState<string>();

  const isMomentFor = useEffectEvent(
    (target: string) =>
      survivesReload &&
      !hasTriedBuild(target) &&
      untouchedMs() >= UNTOUCHED_MS &&
      !hasUnfinishedWork() &&
      queryClient.isMutating() === 0 &&
      mayReload(),
  );

  useEffect(() => {
    if (!build) return;
    const foundAt = Date.now();
    const timer = setInterval(() => {
      if (isMomentFor(build) && useConnection.getState().isOnline) {
        moveToNewBuild((target) => isMomentFor(target)).catch(() => undefined);
      }
      // The offer moves the screen down, which must not happen under a finger.
      const isLate = Date.now() - foundAt >= OFFER_AFTER_MS;
      if (isLate && untouchedMs() >= TICK_MS) setOverdueBuild(build);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [build]);

  const isAvailable = build !== undefined;
  return { isAvailable, isOverdue: isAvailable && build === overdueBuild };
}

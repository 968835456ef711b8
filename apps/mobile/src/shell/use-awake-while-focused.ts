import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { keepAwake } from '../platform/keep-awake';

export function useAwakeWhileFocused(isWanted = true): void {
  const isAwake = useIsFocused() && isWanted;
  useEffect(() => (isAwake ? keepAwake() : undefined), [isAwake]);
}

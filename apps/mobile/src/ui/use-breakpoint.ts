import { useWindowDimensions } from 'react-native';
import { breakpoints } from './tokens';

export function useBreakpoint(): 'phone' | 'tablet' | 'desktop' {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

export function useIsWide(): boolean {
  return useBreakpoint() !== 'phone';
}

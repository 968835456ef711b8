import { useNavigation } from '@react-navigation/native';
import { currentUserId } from '../data/session-state';

/** A screen that was opened by a link or a reload has nothing under it, and goes to its side's first screen. */
export function useGoBack(side: 'Ordering' | 'Kitchen' | 'SignIn'): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: currentUserId() ? side : 'SignIn' }] });
  };
}

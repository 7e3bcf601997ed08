import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';

/**
 * The distance between a pinned control and the bottom of the screen. iOS's inset includes a margin
 * above the home indicator, whereas Android's navigation bar fills its inset.
 */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android' ? bottom + spacing.md : Math.max(bottom, spacing.md);
}

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../theme/index.js';

/** Returns the padding that lets content scroll clear of the home bar, tabs and floating button. */
export function useBottomInset() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  if (tabBarHeight === undefined) return insets.bottom + SPACING.lg;
  return tabBarHeight + SIZES.floatingButton + SPACING.xxl;
}

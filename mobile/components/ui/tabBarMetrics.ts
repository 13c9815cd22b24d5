import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;

/** How far the floating tab bar sits above the bottom edge. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** The bottom padding that keeps a page's last line clear of the tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + 20;
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bar pinned under a screen's scroll view, in reach of a thumb. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="gap-3 border-t border-line bg-card px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
      {children}
    </View>
  );
}

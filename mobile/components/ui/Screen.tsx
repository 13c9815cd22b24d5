import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useTabBarClearance } from './tabBarMetrics';

/** A Header above a PagedList or a ScrollBody. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-1 bg-page">{children}</View>;
}

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function ScrollBody({
  ref,
  children,
}: {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}): ReactElement {
  const paddingBottom = useTabBarClearance();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={120}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 16, padding: 16, paddingBottom }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

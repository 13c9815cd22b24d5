import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import { Gradient } from './Gradient';
import { Screen } from './Screen';
import { Text } from './Text';

interface DetailScreenProps {
  /** What kind of record this is. It stays in the top bar, beside Back. */
  kind: string;
  title: string;
  subtitle?: string;
  pills?: ReactNode;
  /** IconButtons in the `glass` variant. */
  action?: ReactNode;
  /** Buttons pinned to the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailScreen(props: DetailScreenProps): ReactElement {
  const { kind, title, subtitle, pills, action, footer, children } = props;
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View className="flex-row items-center gap-3 bg-header-middle px-5 pb-2" style={{ paddingTop: insets.top + 12 }}>
        <Gradient />
        <BackButton />
        <Text variant="strong" colour="on-solid" numberOfLines={1} className="flex-1">
          {kind}
        </Text>
        {action}
      </View>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <View className="gap-1 bg-header-middle px-5 pb-11 pt-2">
          <Gradient />
          <Text role="heading" variant="title" colour="on-solid" maxFontSizeMultiplier={1.4} className="pr-6">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" colour="on-solid" className="pr-16">
              {subtitle}
            </Text>
          )}
          {pills && <View className="mt-2 flex-row flex-wrap gap-2">{pills}</View>}
        </View>
        <View
          className="-mt-6 gap-4 rounded-t-[32px] bg-page px-4 pt-5"
          style={{ paddingBottom: 24 + (footer ? 0 : insets.bottom) }}
        >
          {children}
        </View>
      </ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </Screen>
  );
}

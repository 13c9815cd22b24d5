import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { Gradient } from './Gradient';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** For a screen pushed over the tabs. */
  back?: boolean;
  /** A compact Button or IconButtons, in the `header` variant. */
  action?: ReactNode;
  /** A SearchBox and FilterPills. */
  children?: ReactNode;
}

export function Header({ title, subtitle, back, action, children }: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="gap-3 overflow-hidden rounded-b-[32px] bg-header-middle px-5 pb-5"
      style={{ paddingTop: top + 16 }}
    >
      <Gradient />
      <View className="min-h-11 flex-row items-center gap-3">
        {back && <BackButton />}
        <View className="flex-1">
          <Text role="heading" variant={back ? 'heading' : 'title'} colour="on-solid" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" colour="on-solid" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {action && <View className="max-w-[50%] flex-row gap-2">{action}</View>}
      </View>
      {children}
    </View>
  );
}

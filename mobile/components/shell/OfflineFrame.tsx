import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

/** Puts the offline banner above every screen. It takes over the space under the status bar while it shows. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactElement {
  const online = useOnline();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      {!online && (
        <View
          role="alert"
          aria-live="polite"
          className="flex-row items-center justify-center gap-2 bg-warning-solid px-4 pb-2"
          style={{ paddingTop: insets.top + 8 }}
        >
          <Icon name="cloud-offline" size={16} colour="on-solid" />
          <Text variant="smallStrong" colour="on-solid" className="shrink">
            {t('common.offline')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={online ? insets : { ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

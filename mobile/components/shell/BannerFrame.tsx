import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/ui';
import { SignedIn } from '@/contexts/SignedIn';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

const OFFLINE = { role: 'alert', icon: 'cloud-offline', text: 'common.offline', fill: 'bg-warning-solid' } as const;
const SAMPLE = { role: 'note', icon: 'sparkles', text: 'account.sample.banner', fill: 'bg-header-start' } as const;

/** Says above every screen that the app is offline, or its data made up. A banner takes over the status bar's space. */
export function BannerFrame({ children }: { children: ReactNode }): ReactElement {
  const online = useOnline();
  const sample = use(SignedIn)?.account.sample;
  const insets = useSafeAreaInsets();
  const banner = online ? sample && SAMPLE : OFFLINE;
  return (
    <View className="flex-1">
      {banner && (
        <View
          role={banner.role}
          aria-live="polite"
          className={`flex-row items-center justify-center gap-2 px-4 pb-1.5 ${banner.fill}`}
          style={{ paddingTop: insets.top + 6 }}
        >
          <Icon name={banner.icon} size={16} colour="on-solid" />
          <Text variant="smallStrong" colour="on-solid" className="shrink">
            {t(banner.text)}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

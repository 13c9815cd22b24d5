import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appIcon from '@/assets/icon.png';
import { Text } from '@/components/ui';
import { t } from '@/i18n';
import { serverAddressIsEditable } from '@/services/serverAddress';
import { ServerSetting } from './ServerSetting';

interface EntryPageProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function EntryPage({ title, subtitle, children }: EntryPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-card" style={{ paddingTop: insets.top }}>
      <View className="absolute -right-28 -top-32 h-80 w-80 rounded-full bg-brand-soft" />
      <View className="absolute -bottom-44 -left-36 h-72 w-72 rounded-full bg-brand-soft opacity-50" />
      <KeyboardAwareScrollView
        bottomOffset={100}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          padding: 24,
          paddingBottom: insets.bottom + 24,
        }}
      >
        <View className="mb-7 flex-row items-center gap-3">
          <Image source={appIcon} accessibilityLabel="" style={{ width: 48, height: 48, borderRadius: 14 }} />
          <Text variant="heading" colour="brand" className="flex-1">
            {t('common.appName')}
          </Text>
        </View>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text colour="muted" className="mb-6 mt-1">
          {subtitle}
        </Text>
        <View className="gap-3">
          {children}
          {serverAddressIsEditable && <ServerSetting />}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

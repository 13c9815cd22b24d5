import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { t } from '@/i18n';

export default function NotFoundRoute(): ReactElement {
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.home'), onPress: () => router.replace('/') }}
      />
    </View>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { t } from '@/i18n';

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="bug-outline"
        tone="danger"
        title={t('common.crashed')}
        message={error.message}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </View>
  );
}

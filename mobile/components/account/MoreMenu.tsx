import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkRow, Pill, RowGroup, Text } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';

export function MoreMenu(): ReactElement {
  const { isOwner } = useProfile();
  const cards = useRead('listMarketplaces', {}).data?.items;
  const count = cards?.filter(({ status }) => status !== 'disconnected').length;
  const failing = cards?.some(({ status }) => status === 'error');
  return (
    <>
      <RowGroup title={t('account.more.selling')}>
        <LinkRow
          icon="storefront-outline"
          title={t('marketplaces.title')}
          hint={count === undefined ? t('marketplaces.ownerSubtitle') : t('account.more.connected', { count })}
          trailing={failing ? <Pill tone="danger" label={t('marketplaces.status.error')} /> : undefined}
          onPress={() => router.push('/marketplaces')}
        />
        {isOwner && (
          <LinkRow
            icon="trending-down-outline"
            title={t('account.more.pricing')}
            hint={t('account.more.pricingHint')}
            onPress={() => router.push('/pricing')}
          />
        )}
      </RowGroup>
      <RowGroup title={t('account.more.settings')}>
        <LinkRow
          icon="notifications-outline"
          tone="warning"
          title={t('notifications.title')}
          hint={t('account.more.notificationsHint')}
          onPress={() => router.push('/notifications')}
        />
        <LinkRow
          icon="people-outline"
          tone="info"
          title={t('account.title')}
          hint={t(isOwner ? 'account.more.ownerHint' : 'account.more.assistantHint')}
          onPress={() => router.push('/account')}
        />
      </RowGroup>
      <Text variant="caption" colour="muted" className="text-center">
        {`${t('common.appName')} ${Constants.expoConfig?.version ?? ''}`}
      </Text>
    </>
  );
}

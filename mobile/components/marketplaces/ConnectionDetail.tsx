import { MARKETPLACE_NAMES, type MarketplaceCard } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DetailScreen, goBack, LinkRow, Notice, Pill, RowGroup, Sheet } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { lastSyncText, STATUS_TONES } from './connectionText';
import { SimulatorTools } from './simulator/SimulatorTools';

export function ConnectionDetail({ card }: { card: MarketplaceCard }): ReactElement {
  const { marketplace, status } = card;
  const { account } = useProfile();
  const [asking, setAsking] = useState(false);
  const disconnection = useWrite('disconnectMarketplace');
  const name = MARKETPLACE_NAMES[marketplace];
  const connected = status !== 'disconnected';
  const simulated = connected && card.simulated;
  const stillListed = !connected && Boolean(disconnection.data?.notDelisted.length);
  const canConnect = card.liveAvailable && !account.sample;

  const onSuccess = ({ notDelisted }: { notDelisted: unknown[] }): void => {
    setAsking(false);
    if (notDelisted.length > 0) return;
    toast.success(t('marketplaces.disconnect.done', { name }));
    goBack();
  };

  return (
    <DetailScreen
      kind={t('marketplaces.connection')}
      title={name}
      subtitle={lastSyncText(card)}
      pills={
        <>
          <Pill tone={STATUS_TONES[status]} label={t(`marketplaces.status.${status}`)} />
          {simulated && <Pill tone="info" icon="flask-outline" label={t('common.simulated')} />}
        </>
      }
    >
      {connected && !!card.lastError && <Notice tone="danger" message={card.lastError} />}
      {stillListed && (
        <Notice
          tone="danger"
          title={t('marketplaces.disconnect.stillListedTitle')}
          message={t('marketplaces.disconnect.stillListed', { name })}
        />
      )}
      {simulated && <SimulatorTools marketplace={marketplace} />}
      {(connected || canConnect) && (
        <RowGroup>
          {canConnect && (
            <LinkRow
              icon="key-outline"
              title={t(connected && !simulated ? 'marketplaces.replaceCredentials' : 'marketplaces.connectLive')}
              hint={t('marketplaces.liveOffered')}
              onPress={() => router.push(`/marketplaces/${marketplace}/connect`)}
            />
          )}
          {connected && (
            <LinkRow
              icon="unlink-outline"
              tone="danger"
              title={t('marketplaces.disconnect.action')}
              hint={t('marketplaces.disconnect.hint')}
              onPress={() => setAsking(true)}
            />
          )}
        </RowGroup>
      )}
      <Sheet
        visible={asking}
        title={t('marketplaces.disconnect.title', { name })}
        message={t('marketplaces.disconnect.message')}
        submit={{
          label: t('marketplaces.disconnect.action'),
          variant: 'danger',
          busy: disconnection.isPending,
          onPress: () => disconnection.mutate({ params: { id: marketplace } }, { onSuccess }),
        }}
        error={disconnection.error}
        onClose={() => setAsking(false)}
      />
    </DetailScreen>
  );
}

import { MARKETPLACE_NAMES, type MarketplaceCard } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, CardHeading, FailureNotice, Notice, Pill, Text } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { lastSyncText, STATUS_TONES } from './connectionText';
import { TestOrderSheet } from './simulator/TestOrderSheet';

interface ConnectionCardProps {
  card: MarketplaceCard;
  /** An account has simulated or live connections, never both. */
  canSimulate: boolean;
}

export function ConnectionCard({ card, canSimulate }: ConnectionCardProps): ReactElement {
  const { isOwner, account } = useProfile();
  const name = MARKETPLACE_NAMES[card.marketplace];
  const tone = STATUS_TONES[card.status];
  const connected = card.status !== 'disconnected';
  const liveText = account.sample ? 'marketplaces.sampleOnly' : 'marketplaces.liveOffered';
  return (
    <Card accessibilityLabel={name}>
      <CardHeading
        icon={connected && card.simulated ? 'flask-outline' : 'storefront-outline'}
        tone={tone}
        title={name}
        subtitle={connected && card.simulated ? t('common.simulated') : undefined}
        trailing={<Pill tone={tone} label={t(`marketplaces.status.${card.status}`)} />}
      />
      {(connected || isOwner) && (
        <Text variant="small" colour="muted">
          {connected ? lastSyncText(card) : t(card.liveAvailable ? liveText : 'marketplaces.noAdapter')}
        </Text>
      )}
      {connected && !!card.lastError && <Notice tone="danger" message={card.lastError} />}
      {isOwner &&
        (connected ? <ConnectedActions card={card} /> : <ConnectActions card={card} canSimulate={canSimulate} />)}
    </Card>
  );
}

function ConnectActions({
  card: { marketplace, liveAvailable },
  canSimulate,
}: ConnectionCardProps): ReactElement | null {
  const { account } = useProfile();
  const connection = useWrite('connectMarketplace');
  const name = MARKETPLACE_NAMES[marketplace];
  const canConnect = liveAvailable && !account.sample;
  if (!canConnect && !canSimulate) return null;
  return (
    <>
      <FailureNotice error={connection.error} />
      <View className="flex-row flex-wrap gap-2">
        {canConnect && (
          <Button
            compact
            label={t('marketplaces.connect')}
            accessibilityLabel={t('marketplaces.connectTo', { name })}
            onPress={() => router.push(`/marketplaces/${marketplace}/connect`)}
            className="grow"
          />
        )}
        {canSimulate && (
          <Button
            compact
            variant="soft"
            icon="flask-outline"
            label={t('marketplaces.simulate')}
            accessibilityLabel={t('marketplaces.simulateOne', { name })}
            busy={connection.isPending}
            onPress={() => connection.mutate({ params: { id: marketplace }, body: { simulated: true } })}
            className="grow"
          />
        )}
      </View>
    </>
  );
}

function ConnectedActions({ card: { marketplace, simulated, status } }: { card: MarketplaceCard }): ReactElement {
  const [ordering, setOrdering] = useState(false);
  const name = MARKETPLACE_NAMES[marketplace];
  return (
    <View className="flex-row flex-wrap gap-2">
      {simulated && (
        <Button
          compact
          variant="soft"
          icon="paper-plane-outline"
          label={t('marketplaces.simulator.order.action')}
          accessibilityLabel={t('marketplaces.simulator.order.actionFrom', { name })}
          onPress={() => setOrdering(true)}
          className="grow"
        />
      )}
      {!simulated && status === 'error' && (
        <Button
          compact
          label={t('marketplaces.reconnect')}
          accessibilityLabel={t('marketplaces.reconnectTo', { name })}
          onPress={() => router.push(`/marketplaces/${marketplace}/connect`)}
          className="grow"
        />
      )}
      <Button
        compact
        variant="neutral"
        label={t('marketplaces.manage')}
        accessibilityLabel={t('marketplaces.manageOne', { name })}
        onPress={() => router.push(`/marketplaces/${marketplace}`)}
        className="grow"
      />
      <TestOrderSheet marketplace={marketplace} visible={ordering} onClose={() => setOrdering(false)} />
    </View>
  );
}

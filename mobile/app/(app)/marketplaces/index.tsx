import type { ReactElement } from 'react';
import { ConnectionCard } from '@/components/marketplaces/ConnectionCard';
import { Header, Loaded, Screen, ScrollBody } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';

export default function MarketplacesRoute(): ReactElement {
  const { isOwner, server } = useProfile();
  const cards = useRead('listMarketplaces', {});
  const live = cards.data?.items.some(({ status, simulated }) => status !== 'disconnected' && !simulated);
  return (
    <Screen>
      <Header
        back
        title={t('marketplaces.title')}
        subtitle={t(isOwner ? 'marketplaces.ownerSubtitle' : 'marketplaces.assistantSubtitle')}
      />
      <ScrollBody>
        <Loaded query={cards}>
          {({ items }) =>
            items.map((card) => (
              <ConnectionCard key={card.marketplace} card={card} canSimulate={server.simulator && !live} />
            ))
          }
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ConnectionDetail } from '@/components/marketplaces/ConnectionDetail';
import { WithCard } from '@/components/marketplaces/WithCard';

export default function MarketplaceRoute(): ReactElement {
  return <WithCard screen={ConnectionDetail} />;
}

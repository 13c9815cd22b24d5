import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/marketplaces/CredentialsForm';
import { WithCard } from '@/components/marketplaces/WithCard';

export default function ConnectRoute(): ReactElement {
  return <WithCard screen={CredentialsForm} />;
}

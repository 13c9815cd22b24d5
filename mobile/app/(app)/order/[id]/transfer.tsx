import type { ReactElement } from 'react';
import { FulfilScreen } from '@/components/fulfilment/FulfilScreen';
import { TransferForm } from '@/components/fulfilment/TransferForm';

export default function TransferPage(): ReactElement {
  return <FulfilScreen method="mobile" form={TransferForm} />;
}

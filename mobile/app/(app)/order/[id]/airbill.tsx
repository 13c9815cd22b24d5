import type { ReactElement } from 'react';
import { FulfilScreen } from '@/components/fulfilment/FulfilScreen';
import { AirbillForm } from '@/components/fulfilment/AirbillForm';

export default function AirbillPage(): ReactElement {
  return <FulfilScreen method="physical" form={AirbillForm} />;
}

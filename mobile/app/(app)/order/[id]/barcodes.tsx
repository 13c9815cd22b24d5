import type { ReactElement } from 'react';
import { FulfilScreen } from '@/components/fulfilment/FulfilScreen';
import { BarcodeForm } from '@/components/fulfilment/BarcodeForm';

export default function BarcodePage(): ReactElement {
  return <FulfilScreen method="barcode" form={BarcodeForm} />;
}

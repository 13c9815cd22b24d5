import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingBarcodes } from '@/components/barcodes/ListingBarcodes';
import { PendingScreen } from '@/components/ui';
import { useListing } from '@/hooks/useListing';
import { t } from '@/i18n';

export default function ListingBarcodesPage(): ReactElement {
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  if (!query.data) return <PendingScreen title={t('barcodes.title')} query={query} />;
  return <ListingBarcodes listing={query.data} onServer={query.onServer} />;
}

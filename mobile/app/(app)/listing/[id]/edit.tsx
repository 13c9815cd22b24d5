import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingForm } from '@/components/listingForm/ListingForm';
import { PendingScreen } from '@/components/ui';
import { useListing } from '@/hooks/useListing';
import { t } from '@/i18n';

export default function EditListingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  return query.data ? (
    <ListingForm listing={query.data} />
  ) : (
    <PendingScreen title={t('stock.form.editTitle')} query={query} />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingScreen } from '@/components/listing/ListingScreen';

export default function ListingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingScreen id={id} />;
}

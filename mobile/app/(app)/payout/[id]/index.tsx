import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PayoutScreen } from '@/components/payments/PayoutScreen';

export default function PayoutRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PayoutScreen id={id} />;
}

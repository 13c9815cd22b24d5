import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PreviewScreen } from '@/components/pricing/PreviewScreen';

export default function PreviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviewScreen id={id} />;
}

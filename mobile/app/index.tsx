import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStartPath } from '@/hooks/useCurrentSession';

export default function StartRoute(): ReactElement {
  return <Redirect href={useStartPath()} />;
}

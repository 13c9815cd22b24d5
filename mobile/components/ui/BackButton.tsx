import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/i18n';
import { IconButton } from './Button';

/** A screen opened from a link or a notification has nothing behind it, so it leaves to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactElement {
  return <IconButton icon="chevron-back" variant="glass" label={t('common.back')} onPress={goBack} />;
}

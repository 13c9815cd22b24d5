import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryPage } from '@/components/auth/EntryPage';
import { SampleButton } from '@/components/auth/SampleButton';
import { SignInForm } from '@/components/auth/SignInForm';
import { Button } from '@/components/ui';
import { t } from '@/i18n';

export default function SignInRoute(): ReactElement {
  return (
    <EntryPage title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      <SignInForm />
      <Button variant="soft" label={t('auth.signIn.create')} onPress={() => router.push('/sign-up')} />
      <SampleButton />
    </EntryPage>
  );
}

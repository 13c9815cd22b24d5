import type { ReactElement } from 'react';
import { EntryPage } from '@/components/auth/EntryPage';
import { SignUpForm } from '@/components/auth/SignUpForm';
import { Button, goBack } from '@/components/ui';
import { t } from '@/i18n';

export default function SignUpRoute(): ReactElement {
  return (
    <EntryPage title={t('auth.signUp.title')} subtitle={t('auth.signUp.subtitle')}>
      <SignUpForm />
      <Button variant="plain" label={t('auth.signUp.signIn')} onPress={goBack} />
    </EntryPage>
  );
}

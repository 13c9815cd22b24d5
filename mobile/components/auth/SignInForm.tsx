import { zodResolver } from '@hookform/resolvers/zod';
import { signInInput } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FailureNotice, Notice, Text } from '@/components/ui';
import { useEntry } from '@/hooks/useSessionActions';
import { t } from '@/i18n';
import { farewell } from '@/services/state';
import { showRefusal } from '@/utils/forms';
import { useStore } from '@/utils/store';
import { CredentialFields } from './CredentialFields';

export function SignInForm(): ReactElement {
  const form = useForm({ resolver: zodResolver(signInInput), defaultValues: { email: '', password: '' } });
  const { errors } = form.formState;
  const signIn = useEntry('signIn');
  const lastSession = useStore(farewell);
  const submit = form.handleSubmit((body) =>
    signIn.mutate({ body }, { onError: (failure) => showRefusal(form, failure) }),
  );

  return (
    <View className="gap-4">
      {!!lastSession && <Notice message={lastSession} />}
      <FormProvider {...form}>
        <CredentialFields onSubmit={submit} />
      </FormProvider>
      <FailureNotice error={errors.root} />
      {signIn.error?.status === 401 && (
        <Text variant="small" colour="muted">
          {t('auth.signIn.forgot')}
        </Text>
      )}
      <Button label={t('auth.signIn.submit')} busy={signIn.isPending} onPress={submit} className="mt-1" />
    </View>
  );
}

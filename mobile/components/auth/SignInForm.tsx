import { zodResolver } from '@hookform/resolvers/zod';
import { signInInput } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FailureNotice, Notice, Text } from '@/components/ui';
import { useEntry } from '@/hooks/useSessionActions';
import { t } from '@/i18n';
import { farewell } from '@/services/state';
import { bindField, showRefusal } from '@/utils/forms';
import { useStore } from '@/utils/store';
import { EmailField, PasswordField } from './CredentialFields';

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
      <Controller
        control={form.control}
        name="email"
        render={(control) => <EmailField {...bindField(control)} onSubmitEditing={() => form.setFocus('password')} />}
      />
      <Controller
        control={form.control}
        name="password"
        render={(control) => (
          <PasswordField {...bindField(control)} autoComplete="current-password" onSubmitEditing={() => submit()} />
        )}
      />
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

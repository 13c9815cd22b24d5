import { zodResolver } from '@hookform/resolvers/zod';
import { requiredText, signUpInput } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ChoiceField, FailureNotice, TextField } from '@/components/ui';
import { useEntry } from '@/hooks/useSessionActions';
import { t } from '@/i18n';
import { bindField, showRefusal } from '@/utils/forms';
import { CredentialFields } from './CredentialFields';

const KINDS = ['seller', 'assistant'] as const;
const sellerInput = signUpInput.required();
const assistantInput = sellerInput.extend({ inviteCode: requiredText(60, t('auth.signUp.inviteMissing')) });

export function SignUpForm(): ReactElement {
  const [kind, setKind] = useState<(typeof KINDS)[number]>('seller');
  const joining = kind === 'assistant';
  const form = useForm({
    resolver: zodResolver(joining ? assistantInput : sellerInput),
    defaultValues: { inviteCode: '', name: '', email: '', password: '' },
  });
  const { errors } = form.formState;
  const signUp = useEntry('signUp');
  const submit = form.handleSubmit(({ inviteCode, ...person }) =>
    signUp.mutate(
      { body: joining ? { ...person, inviteCode } : person },
      { onError: (failure) => showRefusal(form, failure) },
    ),
  );

  return (
    <View className="gap-4">
      <ChoiceField
        label={t('auth.signUp.kind')}
        options={KINDS.map((value) => ({ value, label: t(`auth.signUp.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {joining && (
        <Controller
          control={form.control}
          name="inviteCode"
          render={(control) => (
            <TextField
              label={t('auth.signUp.inviteCode')}
              hint={t('auth.signUp.inviteHint')}
              icon="key-outline"
              autoCapitalize="characters"
              autoCorrect={false}
              {...bindField(control)}
            />
          )}
        />
      )}
      <Controller
        control={form.control}
        name="name"
        render={(control) => (
          <TextField label={t('auth.signUp.name')} icon="person-outline" autoComplete="name" {...bindField(control)} />
        )}
      />
      <FormProvider {...form}>
        <CredentialFields isNew onSubmit={submit} />
      </FormProvider>
      <FailureNotice error={errors.root} />
      <Button
        label={t(joining ? 'auth.signUp.join' : 'auth.signUp.create')}
        busy={signUp.isPending}
        onPress={submit}
        className="mt-1"
      />
    </View>
  );
}

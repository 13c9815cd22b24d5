import { CREDENTIAL_FIELDS, MARKETPLACE_NAMES, type MarketplaceCard } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button, FormScreen, goBack, Section, Sheet, Text, TextField } from '@/components/ui';
import { useLeaveWhenSaved } from '@/hooks/useLeaveWhenSaved';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import type { CallFailure } from '@/services/api';
import { toast } from '@/services/toast';
import { bindField, showRefusal } from '@/utils/forms';

export function CredentialsForm({ card: { marketplace } }: { card: MarketplaceCard }): ReactElement {
  const name = MARKETPLACE_NAMES[marketplace];
  const fields = CREDENTIAL_FIELDS[marketplace] ?? [];
  const form = useForm({ defaultValues: { credentials: Object.fromEntries(fields.map((field) => [field, ''])) } });
  const { errors, isDirty } = form.formState;
  const connection = useWrite('connectMarketplace');
  const { saved, leave } = useLeaveWhenSaved();
  const [question, setQuestion] = useState({ open: false, message: '' });
  const closeQuestion = (): void => setQuestion({ ...question, open: false });

  const onSuccess = (): void => {
    toast.success(t('marketplaces.connected', { name }));
    leave(goBack);
  };
  const onError = (failure: CallFailure): void => {
    if (failure.code === 'confirm_going_live') setQuestion({ open: true, message: failure.message });
    // A marketplace refuses the credentials as a set, and names no one field.
    else if (failure.fields.credentials) form.setError('root', { message: failure.fields.credentials });
    else showRefusal(form, failure);
  };
  const connect = (goLive: boolean): void => {
    closeQuestion();
    void form.handleSubmit((body) =>
      connection.mutate({ params: { id: marketplace }, body: { ...body, goLive } }, { onSuccess, onError }),
    )();
  };

  return (
    <FormScreen
      title={t('marketplaces.connectTo', { name })}
      unsaved={isDirty && !saved}
      error={errors.root}
      footer={<Button label={t('marketplaces.connect')} busy={connection.isPending} onPress={() => connect(false)} />}
    >
      <Section icon="key-outline" title={t('marketplaces.credentials.title')}>
        <Text variant="small" colour="muted">
          {fields.length > 0 ? t('marketplaces.credentials.message', { name }) : t('marketplaces.noAdapter')}
        </Text>
        {fields.map((field) => (
          <Controller
            key={field}
            control={form.control}
            name={`credentials.${field}`}
            rules={{ validate: (value) => value.trim() !== '' || t('marketplaces.credentials.missing') }}
            render={(control) => (
              <TextField
                label={t(`marketplaces.credentials.${field}`)}
                secureTextEntry={!field.endsWith('Id')}
                autoComplete="off"
                autoCapitalize="none"
                autoCorrect={false}
                {...bindField(control)}
              />
            )}
          />
        ))}
      </Section>
      <Sheet
        visible={question.open}
        title={t('marketplaces.goLive.title')}
        message={question.message}
        submit={{ label: t('marketplaces.goLive.confirm'), variant: 'danger', onPress: () => connect(true) }}
        onClose={closeQuestion}
      />
    </FormScreen>
  );
}

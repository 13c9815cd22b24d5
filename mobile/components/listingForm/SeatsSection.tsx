import { SPLITS, TICKET_TYPES } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { METHOD_ICONS } from '@/components/orders/orderText';
import { ChoiceField, Section, SwitchRow, WholeNumberField } from '@/components/ui';
import { t } from '@/i18n';
import { seatCount, type ListingValues } from '@/utils/listingForm';
import { TypedField } from './TypedField';

export function SeatsSection({ form }: { form: UseFormReturn<ListingValues> }): ReactElement {
  const { control } = form;
  const general = useController({ control, name: 'generalAdmission' }).field;
  const split = useController({ control, name: 'split' });
  const ticketType = useController({ control, name: 'ticketType' });

  const countSeats = (): void => {
    const count = seatCount(form.getValues());
    if (count !== null) form.setValue('quantityTotal', String(count), { shouldDirty: true });
  };
  const seat = { control, as: WholeNumberField, className: 'flex-1', onTyped: countSeats };

  return (
    <Section icon="ticket-outline" title={t('stock.form.tickets')}>
      <View className="flex-row gap-3">
        <TypedField control={control} name="section" autoCorrect={false} className="flex-1" />
        <TypedField control={control} name="row" autoCorrect={false} autoCapitalize="characters" className="flex-1" />
      </View>
      <SwitchRow
        title={t('stock.place.general')}
        hint={t('stock.form.generalHint')}
        value={general.value}
        onChange={general.onChange}
      />
      {!general.value && (
        <View className="flex-row gap-3">
          <TypedField name="seatFrom" {...seat} />
          <TypedField name="seatTo" {...seat} />
        </View>
      )}
      <TypedField control={control} name="quantityTotal" as={WholeNumberField} />
      <ChoiceField
        label={t('stock.field.split')}
        options={SPLITS.map((value) => ({ value, label: t(`stock.split.${value}`) }))}
        value={split.field.value}
        onChange={split.field.onChange}
        error={split.fieldState.error?.message}
      />
      <ChoiceField
        label={t('stock.field.ticketType')}
        options={TICKET_TYPES.map((value) => ({
          value,
          label: t(`stock.ticketType.${value}`),
          icon: METHOD_ICONS[value],
        }))}
        value={ticketType.field.value}
        onChange={ticketType.field.onChange}
        error={ticketType.fieldState.error?.message}
      />
    </Section>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, FormScreen, goBack, Section } from '@/components/ui';
import { useListingForm } from '@/hooks/inventory/useListingForm';
import { useLeaveWhenSaved } from '@/hooks/useLeaveWhenSaved';
import { t } from '@/i18n';
import type { ListingFields } from '@/services/editQueue';
import type { ShownListing } from '@/services/editQueue/overlay';
import { valuesOf } from '@/utils/listingForm';
import { EventSection } from './EventSection';
import { PricesSection } from './PricesSection';
import { SeatsSection } from './SeatsSection';
import { TargetsSection } from './TargetsSection';
import { TypedField } from './TypedField';

export function ListingForm({ listing }: { listing?: ShownListing }): ReactElement {
  const { saved, leave } = useLeaveWhenSaved();
  const { form, connected, save, saving } = useListingForm(listing, (id) =>
    leave(listing ? goBack : () => router.replace(`/listing/${id}`)),
  );
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });

  // The fields at fault may be off screen, so the footer names them, in the form's order.
  const faulty = Object.keys(valuesOf()).filter((field) => field in errors);
  const fields = faulty.map((field) => t(`stock.field.${field as keyof ListingFields}`));
  const problem = fields.length > 0 ? t('stock.form.checkFields', { fields: fields.join(', ') }) : errors.root?.message;

  return (
    <FormScreen
      title={t(listing ? 'stock.form.editTitle' : 'stock.addListing')}
      unsaved={isDirty && !saved}
      error={{ message: problem }}
      footer={<Button label={t('stock.form.save')} busy={saving} onPress={save} />}
    >
      <EventSection control={control} />
      <SeatsSection form={form} />
      <PricesSection control={control} />
      <TargetsSection control={control} connected={connected} />
      <Section icon="document-text-outline" title={t('stock.form.more')}>
        <TypedField control={control} name="notes" multiline hint={t('stock.form.notesHint')} />
      </Section>
    </FormScreen>
  );
}

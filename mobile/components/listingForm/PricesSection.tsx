import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { MoneyField, Section, Text } from '@/components/ui';
import { t } from '@/i18n';
import type { ListingValues } from '@/utils/listingForm';
import { TypedField } from './TypedField';

export function PricesSection({ control }: { control: Control<ListingValues> }): ReactElement {
  const amount = { control, as: MoneyField, className: 'flex-1' };
  const optional = t('stock.form.optional');
  return (
    <Section icon="pricetag-outline" title={t('stock.form.prices')}>
      <View className="flex-row gap-3">
        <TypedField name="costEach" {...amount} />
        <TypedField name="price" {...amount} />
      </View>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <TypedField name="floor" {...amount} />
          <TypedField name="ceiling" placeholder={optional} {...amount} />
        </View>
        <Text variant="small" colour="muted">
          {t('stock.form.boundsHint')}
        </Text>
      </View>
      <TypedField control={control} name="priceLevel" placeholder={optional} hint={t('stock.form.priceLevelHint')} />
    </Section>
  );
}

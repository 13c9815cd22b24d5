import { formatMoney, type PricePreview } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Card,
  CardFooter,
  CardHeading,
  CardWell,
  FactLine,
  Header,
  Notice,
  PagedList,
  Screen,
  Text,
} from '@/components/ui';
import { usePricePreview } from '@/hooks/pricing/usePricePreview';
import { t } from '@/i18n';
import { sectionAndRow } from '@/utils/listingText';

export function PreviewScreen({ id }: { id: string }): ReactElement {
  const preview = usePricePreview(id);
  return (
    <Screen>
      <Header back title={t('pricing.detail.previewTitle')} subtitle={t('pricing.detail.previewHint')} />
      <PagedList
        query={preview}
        header={preview.notice !== undefined && <Notice tone="warning" message={preview.notice} />}
        renderItem={(price) => <PreviewCard price={price} />}
        empty={{
          icon: 'pricetag-outline',
          title: t('pricing.detail.previewEmpty.title'),
          message: t('pricing.detail.previewEmpty.message'),
        }}
      />
    </Screen>
  );
}

function PreviewCard({ price }: { price: PricePreview }): ReactElement {
  const { listingId, eventName, oldPrice, newPrice, reason } = price;
  const changes = oldPrice !== newPrice;
  return (
    <Card onPress={() => router.push(`/listing/${listingId}`)}>
      <CardHeading
        icon="pricetag-outline"
        tone={changes ? 'brand' : 'neutral'}
        title={eventName}
        subtitle={sectionAndRow(price)}
      />
      <CardWell>
        <FactLine icon="information-circle-outline" text={reason} />
      </CardWell>
      <CardFooter>
        <Text variant="heading" colour={changes ? 'ink' : 'muted'}>
          {changes
            ? t('stock.detail.priceMove', { from: formatMoney(oldPrice), to: formatMoney(newPrice) })
            : t('pricing.detail.unchanged', { amount: formatMoney(oldPrice) })}
        </Text>
      </CardFooter>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { Card, EmptyState, Header, Screen, ScrollBody, Text } from '@/components/ui';
import { useUnsentEdits } from '@/hooks/useUnsentEdits';
import { t } from '@/i18n';
import { ListingEdits } from './ListingEdits';

export function UnsentScreen(): ReactElement {
  const { edits } = useUnsentEdits();
  const refusedFirst = [...edits.filter((edit) => edit.refusal), ...edits];
  const titles = new Map(refusedFirst.map((edit) => [edit.listingId, edit.title]));
  return (
    <Screen>
      <Header back title={t('edits.title')} />
      <ScrollBody>
        {[...titles].map(([listingId, title]) => (
          <Card key={listingId}>
            <Text role="heading" aria-level={2} variant="strong">
              {title}
            </Text>
            <ListingEdits edits={edits.filter((edit) => edit.listingId === listingId)} />
          </Card>
        ))}
        {edits.length === 0 && (
          <EmptyState icon="cloud-done-outline" title={t('edits.empty.title')} message={t('edits.empty.message')} />
        )}
      </ScrollBody>
    </Screen>
  );
}

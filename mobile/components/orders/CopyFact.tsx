import type { ReactElement } from 'react';
import { Fact, IconButton } from '@/components/ui';
import { t } from '@/i18n';
import { copyText } from '@/services/clipboard';

/** A value that is needed in another app. It has no icon, which leaves an email room to stay on one line. */
export function CopyFact({ label, value }: { label: string; value: string }): ReactElement {
  const copy = (
    <IconButton
      icon="copy-outline"
      variant="soft"
      label={t('orders.copy.label', { what: label.toLowerCase() })}
      onPress={() => void copyText(label, value)}
    />
  );
  return <Fact label={label} value={value} trailing={copy} />;
}

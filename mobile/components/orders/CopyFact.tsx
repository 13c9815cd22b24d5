import type { ReactElement } from 'react';
import { Fact, IconButton, type IconName } from '@/components/ui';
import { t } from '@/i18n';
import { copyText } from '@/services/clipboard';

interface CopyFactProps {
  icon: IconName;
  label: string;
  value: string;
}

/** A value that is needed in another app. */
export function CopyFact({ icon, label, value }: CopyFactProps): ReactElement {
  const copy = (
    <IconButton
      icon="copy-outline"
      variant="soft"
      label={t('orders.copy.label', { what: label.toLowerCase() })}
      onPress={() => void copyText(label, value)}
    />
  );
  return <Fact icon={icon} tone="neutral" label={label} value={value} trailing={copy} />;
}

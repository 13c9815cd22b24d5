import type { Barcode } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { CopyFact } from '@/components/orders/CopyFact';
import { phoneTime } from '@/components/orders/orderText';
import { Scanner } from '@/components/scanner/Scanner';
import { Button, IconButton, Sheet, Text, TextField } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { endingOf, seatLabel } from '@/utils/barcodeText';
import { VERBATIM } from '@/utils/verbatimInput';

export function ManageButton({ barcode, onPress }: { barcode: Barcode; onPress: () => void }): ReactElement {
  const label = t('barcodes.manage.open', { seat: seatLabel(barcode.seat).toLowerCase() });
  return <IconButton icon="ellipsis-horizontal" label={label} onPress={onPress} />;
}

/** Shows one code whole, and removes it if it is unused or replaces it if it was delivered. */
export function ManageSheet({ barcode, onClosed }: { barcode: Barcode; onClosed: () => void }): ReactElement {
  const [visible, setVisible] = useState(true);
  const [code, setCode] = useState('');
  const reveal = useWrite('revealBarcode');
  const remove = useWrite('removeBarcode');
  const replace = useWrite('replaceBarcode');
  const params = { id: barcode.id };
  const delivered = barcode.status === 'delivered';
  const closing = (done: string): { onSuccess: () => void } => ({
    onSuccess: () => {
      setVisible(false);
      toast.success(done);
    },
  });

  const replacing = {
    label: t('barcodes.manage.replace'),
    busy: replace.isPending,
    onPress: () => replace.mutate({ params, body: { code } }, closing(t('barcodes.manage.replaced'))),
  };
  const removing = {
    label: t('barcodes.manage.remove'),
    variant: 'danger',
    busy: remove.isPending,
    onPress: () => remove.mutate({ params }, closing(t('barcodes.manage.removed'))),
  } as const;

  return (
    <Sheet
      visible={visible}
      title={`${seatLabel(barcode.seat)} · ${endingOf(barcode)}`}
      submit={delivered ? replacing : removing}
      cancelLabel={t('common.close')}
      error={remove.error ?? reveal.error}
      onClose={() => setVisible(false)}
      onClosed={onClosed}
    >
      {reveal.data ? (
        <CopyFact label={t('barcodes.manage.code')} value={reveal.data.code} />
      ) : (
        <Button
          variant="soft"
          icon="eye-outline"
          label={t('barcodes.manage.reveal')}
          busy={reveal.isPending}
          onPress={() => reveal.mutate({ params })}
        />
      )}
      <Text variant="small" colour="muted">
        {(reveal.data ?? barcode).reveals
          .map(({ by, at }) => t('barcodes.manage.seenBy', { by, time: phoneTime(at) }))
          .join('\n') || t('barcodes.manage.revealHint')}
      </Text>
      {delivered && <NewCode value={code} error={replace.error?.message} onChange={setCode} />}
    </Sheet>
  );
}

interface NewCodeProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

function NewCode({ value, error, onChange }: NewCodeProps): ReactElement {
  const [scanning, setScanning] = useState(false);
  const sight = (code: string): void => {
    onChange(code);
    setScanning(false);
  };
  if (scanning)
    return <Scanner reads="ticket" aim={t('barcodes.entry.aim')} onSight={sight} onClose={() => setScanning(false)} />;
  return (
    <TextField
      {...VERBATIM}
      label={t('barcodes.manage.newCode')}
      hint={t('barcodes.manage.replaceHint')}
      value={value}
      error={error}
      onChange={onChange}
      trailing={<IconButton icon="scan" label={t('barcodes.manage.scanNew')} onPress={() => setScanning(true)} />}
    />
  );
}

import { splitTransferRef, transferDoubt, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { ticketsOf } from '@/components/orders/orderText';
import { Button, Notice, TextField } from '@/components/ui';
import { useReuse } from '@/hooks/fulfilment/useReuse';
import { t } from '@/i18n';
import { pasteInto } from '@/services/clipboard';
import { VERBATIM } from '@/utils/verbatimInput';

interface ReferenceFieldProps {
  order: Order;
  value: string;
  error?: string;
  onChange: (reference: string) => void;
}

/** A transfer reference, with warnings for the slips that a marketplace would accept and a buyer would not. */
export function ReferenceField({ order, value, error, onChange }: ReferenceFieldProps): ReactElement {
  const usedOn = useReuse(order.id, 'transferRef', value.trim());
  const doubt = transferDoubt(value, order);
  const count = splitTransferRef(value).links.length;
  const links = t('fulfil.transfer.links', { count });

  // One link a seat is copied one link at a time, so a further link joins those already there.
  const paste = (text: string): void => {
    const joined = `${value.trim()}\n${text}`;
    const adds = count > 0 && count < order.quantity && splitTransferRef(joined).links.length > count;
    onChange(adds ? joined : text);
  };

  return (
    <>
      <TextField
        {...VERBATIM}
        multiline
        style={{ minHeight: 52, maxHeight: 132 }}
        label={t('fulfil.transfer.label')}
        hint={count > 0 ? links : t('fulfil.transfer.hint')}
        value={value}
        error={error}
        onChange={onChange}
        trailing={<Button compact variant="plain" label={t('fulfil.paste')} onPress={() => void pasteInto(paste)} />}
      />
      {doubt && <Notice tone="warning" message={t(`fulfil.transfer.${doubt}`, { links, tickets: ticketsOf(order) })} />}
      {!!usedOn && <Notice tone="warning" message={t('fulfil.reused', { number: usedOn })} />}
    </>
  );
}

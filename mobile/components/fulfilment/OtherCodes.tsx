import { barcodeObstacle, type Barcode, type Order } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Button, Icon, Row, RowGroup } from '@/components/ui';
import { t } from '@/i18n';
import { endingOf, seatLabel } from '@/utils/barcodeText';

const FIRST_SHOWN = 8;

/** The listing's codes that this order cannot take, each with the reason. */
export function OtherCodes({ order, codes }: { order: Order; codes: Barcode[] }): ReactElement | null {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  if (codes.length === 0) return null;
  return (
    <RowGroup title={t('fulfil.barcodes.others')}>
      {codes.slice(0, limit).map((code) => (
        <Row
          key={code.id}
          title={`${seatLabel(code.seat)} · ${endingOf(code)}`}
          hint={barcodeObstacle(order, code) ?? undefined}
          trailing={<Icon name="lock-closed-outline" />}
        />
      ))}
      {codes.length > limit && (
        <Button compact variant="plain" label={t('fulfil.barcodes.more')} onPress={() => setLimit(limit * 4)} />
      )}
    </RowGroup>
  );
}

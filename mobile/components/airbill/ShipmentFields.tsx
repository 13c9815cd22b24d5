import { CARRIERS, isRoutingBarcode, readTracking } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Scanner } from '@/components/scanner/Scanner';
import { Button, ChoiceField, Notice, TextField } from '@/components/ui';
import { useReuse } from '@/hooks/fulfilment/useReuse';
import { t } from '@/i18n';
import { pasteInto } from '@/services/clipboard';
import { haptics } from '@/services/haptics';
import type { Shipment } from '@/utils/deliveryInput';
import { VERBATIM } from '@/utils/verbatimInput';

interface ShipmentFieldsProps {
  orderId: string;
  shipment: Shipment;
  errors: { tracking?: string; carrier?: string };
  onChange: (change: { tracking: string } | { carrier: string }) => void;
}

/** A tracking number and its carrier. Whatever looks wrong about them only warns. */
export function ShipmentFields({ orderId, shipment, errors, onChange }: ShipmentFieldsProps): ReactElement {
  const { typed, reading, carrier, suggested, body } = shipment;
  const [scanning, setScanning] = useState(false);
  const usedOn = useReuse(orderId, 'tracking', body.tracking);
  const named = carrier !== undefined && !CARRIERS.some((known) => known === carrier);
  const theirs = reading.carrier === carrier;

  const take = (raw: string): void => onChange({ tracking: readTracking(raw).number });
  const sight = (code: string): void => {
    if (isRoutingBarcode(code)) return;
    take(code);
    haptics.success();
    setScanning(false);
  };

  return (
    <>
      {scanning && (
        <Scanner reads="label" aim={t('fulfil.airbill.aim')} onSight={sight} onClose={() => setScanning(false)} />
      )}
      <TextField
        {...VERBATIM}
        autoCapitalize="characters"
        label={t('fulfil.airbill.tracking')}
        hint={
          body.tracking.length < typed.replace(/\s/g, '').length
            ? t('fulfil.airbill.shortened', { number: body.tracking })
            : undefined
        }
        value={typed}
        error={errors.tracking}
        onChange={(tracking) => onChange({ tracking })}
      />
      <View className="-mt-2 flex-row gap-2">
        <Button
          compact
          variant="soft"
          icon="clipboard-outline"
          label={t('fulfil.paste')}
          onPress={() => void pasteInto(take)}
          className="flex-1"
        />
        <Button
          compact
          variant="soft"
          icon="scan"
          label={t('fulfil.airbill.scan')}
          onPress={() => setScanning(true)}
          className="flex-1"
        />
      </View>
      {theirs && reading.mistyped && <Notice tone="warning" message={t('fulfil.airbill.mistyped', { carrier })} />}
      {!!usedOn && <Notice tone="warning" message={t('fulfil.reused', { number: usedOn })} />}
      <ChoiceField
        spread
        label={t('fulfil.airbill.carrier')}
        options={[
          ...CARRIERS.map((value) => ({ value, label: value })),
          { value: '', label: t('fulfil.airbill.other') },
        ]}
        value={named ? '' : carrier}
        hint={suggested ? t('fulfil.airbill.suggested') : undefined}
        error={named ? undefined : errors.carrier}
        onChange={(chosen) => onChange({ carrier: chosen })}
      />
      {named && (
        <TextField
          label={t('fulfil.airbill.otherName')}
          value={carrier}
          error={errors.carrier}
          autoCorrect={false}
          onChange={(name) => onChange({ carrier: name })}
        />
      )}
      {!theirs && reading.carrier && !reading.mistyped && (
        <Notice message={t('fulfil.airbill.looksLike', { carrier: reading.carrier })} />
      )}
    </>
  );
}

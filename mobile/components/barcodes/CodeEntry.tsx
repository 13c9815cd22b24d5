import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Scanner } from '@/components/scanner/Scanner';
import { Button, Notice, Text, TextField } from '@/components/ui';
import type { CodeIntake } from '@/hooks/barcodes/useCodeIntake';
import { t } from '@/i18n';
import { VERBATIM } from '@/utils/verbatimInput';

/** Where codes come in, by camera or keyboard. A hardware scanner is a keyboard that ends each code with Enter. */
export function CodeEntry({ seat, intake }: { seat: number | null; intake: CodeIntake }): ReactElement {
  const [scanning, setScanning] = useState(false);
  const [typed, setTyped] = useState('');
  const enter = async (): Promise<void> => {
    // Whatever was typed while the code was being saved is the start of the next one.
    if (await intake.enter(typed)) setTyped((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
  };

  return (
    <View className="gap-3">
      {scanning ? (
        <Scanner
          reads="ticket"
          aim={seat === null ? t('barcodes.entry.aim') : t('barcodes.entry.aimSeat', { seat })}
          onSight={intake.sight}
          onClose={() => setScanning(false)}
        />
      ) : (
        <View className="flex-row items-end gap-2">
          <TextField
            {...VERBATIM}
            label={seat === null ? t('barcodes.entry.any') : t('barcodes.entry.forSeat', { seat })}
            placeholder={t('barcodes.entry.placeholder')}
            value={typed}
            onChange={setTyped}
            enterKeyHint="done"
            blurOnSubmit={false}
            onSubmitEditing={() => void enter()}
            trailing={
              !!typed && (
                <Button
                  compact
                  variant="plain"
                  label={t('barcodes.entry.add')}
                  accessibilityLabel={t('barcodes.entry.addLabel')}
                  busy={intake.busy}
                  onPress={enter}
                />
              )
            }
            className="flex-1"
          />
          <Button variant="soft" icon="scan" label={t('barcodes.entry.scan')} onPress={() => setScanning(true)} />
        </View>
      )}
      <LastCode intake={intake} />
    </View>
  );
}

function LastCode({ intake: { receipt, undo, busy } }: { intake: CodeIntake }): ReactElement | null {
  if (!receipt) return null;
  if (!receipt.taken) return <Notice tone="danger" title={receipt.title} message={receipt.message} />;
  return (
    <View aria-live="polite" className="min-h-11 flex-row items-center rounded-xl bg-brand-soft pl-3.5">
      <Text variant="small" className="flex-1 py-2 pr-2">
        {receipt.message}
      </Text>
      {receipt.undoable && (
        <Button
          compact
          variant="plain"
          icon="arrow-undo"
          label={t('barcodes.entry.undo')}
          disabled={busy}
          onPress={undo}
        />
      )}
    </View>
  );
}

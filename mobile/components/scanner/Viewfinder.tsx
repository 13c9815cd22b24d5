import { CameraView, type BarcodeScanningResult, type BarcodeType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton, Pill } from '@/components/ui';
import { t } from '@/i18n';

const READS = {
  ticket: [
    'qr',
    'pdf417',
    'aztec',
    'datamatrix',
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'ean13',
    'ean8',
    'upc_a',
  ],
  // A label's square codes hold the whole shipment, not its tracking number.
  label: ['code128', 'code39', 'itf14'],
} satisfies Record<string, BarcodeType[]>;

export interface ViewfinderProps {
  reads: keyof typeof READS;
  /** What the next reading is for. */
  aim: string;
  live: boolean;
  /** Called again and again while a code stays in view. */
  onSight: (code: string, format: string) => void;
  onClose: () => void;
  onFail: () => void;
}

export function Viewfinder({ reads, aim, live, onSight, onClose, onFail }: ViewfinderProps): ReactElement {
  const [torch, setTorch] = useState(false);
  // The web camera keeps calling the first handler it was given.
  const latest = useRef(onSight);
  useEffect(() => void (latest.current = onSight));
  useEffect(() => Keyboard.dismiss(), []);
  // Android's `data` is a display value, which may differ from what the ticket holds.
  const scanned = ({ raw, data, type }: BarcodeScanningResult): void => latest.current(raw || data, type);

  return (
    <View
      role="group"
      aria-label={t('barcodes.camera.view')}
      className="h-52 justify-between overflow-hidden rounded-[20px] bg-black p-2.5"
    >
      {live && (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: READS[reads] }}
          onBarcodeScanned={scanned}
          onMountError={onFail}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="pointer-events-none absolute inset-0 bg-black/15" />
      <View className="pointer-events-none absolute inset-x-16 bottom-12 top-5 rounded-2xl border-2 border-accent" />
      <View className="flex-row justify-between">
        <IconButton
          variant={torch ? 'primary' : 'neutral'}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={t(torch ? 'barcodes.camera.torchOff' : 'barcodes.camera.torchOn')}
          onPress={() => setTorch(!torch)}
        />
        <IconButton variant="neutral" icon="close" label={t('barcodes.camera.close')} onPress={onClose} />
      </View>
      <View aria-live="polite" className="self-center">
        <Pill tone="brand" icon="scan" label={aim} />
      </View>
    </View>
  );
}

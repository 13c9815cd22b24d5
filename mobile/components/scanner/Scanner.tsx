import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useCameraAccess } from '@/hooks/barcodes/useCameraAccess';
import { t } from '@/i18n';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

/** The camera, in the page rather than over it, so that the rows it fills stay in view. */
export function Scanner(props: Omit<ViewfinderProps, 'live' | 'onFail'>): ReactElement {
  const { access, ask, fail } = useCameraAccess();
  const typeInstead = <Button compact variant="neutral" label={t('barcodes.camera.type')} onPress={props.onClose} />;

  if (access === 'unasked') {
    return (
      <Notice tone="brand" icon="camera" title={t('barcodes.camera.askTitle')} message={t('barcodes.camera.ask')}>
        <Button compact label={t('barcodes.camera.allow')} onPress={ask} />
        {typeInstead}
      </Notice>
    );
  }
  if (access === 'denied') {
    return (
      <Notice tone="warning" title={t('barcodes.camera.deniedTitle')} message={t('barcodes.camera.denied')}>
        {Platform.OS !== 'web' && (
          <Button compact label={t('barcodes.camera.settings')} onPress={() => void Linking.openSettings()} />
        )}
        {typeInstead}
      </Notice>
    );
  }
  return <Viewfinder {...props} live={access === 'granted'} onFail={fail} />;
}

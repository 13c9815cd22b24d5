import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { Button, IconButton, type ButtonProps } from './Button';
import { FailureNotice, type Failure } from './Notice';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Runs once the sheet is off screen. iOS shows no picker or second sheet before that. */
  onClosed?: () => void;
  /** The main button, pinned beside Cancel. Without it the sheet has a close button instead. */
  submit?: ButtonProps;
  cancelLabel?: string;
  error?: Failure;
  children?: ReactNode;
}

/** The app's only modal: choices, short forms and confirmations all use it. */
export function Sheet(props: SheetProps): ReactElement {
  const { visible, title, message, onClose, onClosed = () => {}, submit, cancelLabel, error, children } = props;
  const insets = useSafeAreaInsets();
  const heading = (
    <View className="min-h-9 flex-row items-center gap-2">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {!submit && <IconButton icon="close" variant="neutral" label={t('common.close')} onPress={onClose} />}
    </View>
  );
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      backdropOpacity={0.55}
      backdropTransitionOutTiming={1}
      animationInTiming={220}
      animationOutTiming={180}
      statusBarTranslucent
      style={{ margin: 0, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flexShrink: 1 }}>
        <SheetFrame heading={heading} onDraggedAway={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-3 px-5 pb-1"
          >
            {!!message && <Text colour="muted">{message}</Text>}
            {children}
          </ScrollView>
          <View className="gap-3 px-5">
            <FailureNotice error={error} />
            {submit && (
              <View className="flex-row flex-wrap gap-3">
                <Button
                  variant="neutral"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onClose}
                  className="grow"
                />
                <Button {...submit} className="grow-[2]" />
              </View>
            )}
          </View>
        </SheetFrame>
      </KeyboardAvoidingView>
    </Modal>
  );
}

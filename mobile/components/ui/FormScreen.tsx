import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { ActionBar } from './ActionBar';
import { Header, type HeaderProps } from './Header';
import { FailureNotice, type Failure } from './Notice';
import { Screen, ScrollBody } from './Screen';
import { Sheet } from './Sheet';

interface FormScreenProps extends Pick<HeaderProps, 'title' | 'subtitle' | 'action'> {
  /** While true, leaving asks first. Let it render as false before leaving after a save. */
  unsaved?: boolean;
  /** Why the last save failed, shown above the buttons. */
  error?: Failure;
  /** The main Button. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({ unsaved = false, error, footer, children, ...header }: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  const discard = (): void => {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  };

  return (
    <Screen>
      <Header back {...header} />
      <ScrollBody>{children}</ScrollBody>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ActionBar>
          <FailureNotice error={error} />
          {footer}
        </ActionBar>
      </KeyboardStickyView>
      <Sheet
        visible={leaving !== null}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        cancelLabel={t('common.discard.keep')}
        submit={{ label: t('common.discard.confirm'), variant: 'danger', onPress: discard }}
        onClose={() => setLeaving(null)}
      />
    </Screen>
  );
}

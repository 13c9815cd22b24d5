import { useState, type ReactElement } from 'react';
import { IconButton, TextField } from '@/components/ui';
import type { TextFieldProps } from '@/components/ui/TextField';
import { t } from '@/i18n';

type Props = Omit<TextFieldProps, 'label'>;

export function EmailField(props: Props): ReactElement {
  return (
    <TextField
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

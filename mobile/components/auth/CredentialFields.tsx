import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { IconButton, TextField } from '@/components/ui';
import { t } from '@/i18n';
import { bindField } from '@/utils/forms';

interface CredentialFieldsProps {
  /** The password is being chosen, not recalled. */
  isNew?: boolean;
  onSubmit: () => void;
}

/** The email and password of the form around them. */
export function CredentialFields({ isNew, onSubmit }: CredentialFieldsProps): ReactElement {
  const { control, setFocus } = useFormContext<{ email: string; password: string }>();
  const email = bindField(useController({ control, name: 'email' }));
  const password = bindField(useController({ control, name: 'password' }));
  const [shown, setShown] = useState(false);
  return (
    <>
      <TextField
        label={t('auth.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
        {...email}
      />
      <TextField
        label={t('auth.password')}
        hint={isNew ? t('auth.signUp.passwordHint') : undefined}
        icon="lock-closed-outline"
        secureTextEntry={!shown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => onSubmit()}
        trailing={
          <IconButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setShown(!shown)}
          />
        }
        {...password}
      />
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** What every kind of field takes, so that one binding fits them all. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
  disabled?: boolean;
  /** Layout only, such as `flex-1` for one of a pair. */
  className?: string;
}

interface FieldFrameProps extends Pick<FieldProps<unknown>, 'label' | 'error' | 'hint' | 'className'> {
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, className = '', children }: FieldFrameProps): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" colour="muted">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="small" colour="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The grey box that a value is typed or shown in. */
export function inputBox(state: { error?: string; focused?: boolean; disabled?: boolean }): string {
  const calm = state.focused ? 'border-accent' : 'border-line';
  const border = state.error ? 'border-danger' : calm;
  return `min-h-[52px] flex-row items-center gap-2 rounded-xl border-[1.5px] bg-well px-3 ${border} ${state.disabled ? 'opacity-60' : ''}`;
}

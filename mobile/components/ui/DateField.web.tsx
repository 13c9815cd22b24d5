import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateFieldProps } from './DateField.types';
import { FieldFrame, inputBox } from './FieldFrame';

export function DateField({ value, onChange, withTime, disabled, ...frame }: DateFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View className={inputBox({ error: frame.error, focused, disabled })}>
        <input
          type={withTime ? 'datetime-local' : 'date'}
          aria-label={frame.label}
          aria-invalid={Boolean(frame.error)}
          value={value}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ colorScheme: 'light dark' }}
          className="min-h-12 min-w-0 flex-1 bg-transparent font-semibold text-base text-ink outline-none"
        />
      </View>
    </FieldFrame>
  );
}

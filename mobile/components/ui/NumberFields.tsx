import type { ReactElement } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

// The library's own currency mask fills from the cents, which would turn "100" into 1.00.
const moneyMask = Array<RegExp>(14).fill(/[\d.,]/);
const wholeNumberMask = Array<RegExp>(7).fill(/\d/);

/** Dollars as text, exactly as typed. */
export function MoneyField({ onChange, ...props }: TextFieldProps): ReactElement {
  return (
    <TextField
      prefix="$"
      inputMode="decimal"
      placeholder="0.00"
      onChange={(text) => onChange(formatWithMask({ text, mask: moneyMask }).masked)}
      {...props}
    />
  );
}

export function WholeNumberField({ onChange, ...props }: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      onChange={(text) => onChange(formatWithMask({ text, mask: wholeNumberMask }).masked)}
      {...props}
    />
  );
}

import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { FieldFrame, inputBox, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onBlur'> {
  icon?: IconName;
  /** A unit, before or after the value. */
  prefix?: string;
  suffix?: string;
  /** An IconButton at the end of the box. */
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, className, disabled, icon, prefix, suffix, trailing, onChange, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className={inputBox({ error, focused, disabled })}>
        {icon && <Icon name={icon} colour={focused ? 'brand' : 'muted'} />}
        {!!prefix && <Unit text={prefix} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          editable={!disabled}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          className={`min-w-0 flex-1 py-3 font-semibold text-[16px] text-ink web:outline-none web:placeholder-shown:text-ink ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
          {...input}
        />
        {!!suffix && <Unit text={suffix} />}
        {trailing && <View className="-mr-2 flex-row">{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

function Unit({ text }: { text: string }): ReactElement {
  return (
    <Text variant="value" colour="muted">
      {text}
    </Text>
  );
}

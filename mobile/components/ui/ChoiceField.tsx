import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceFieldProps<Value> extends Omit<FieldProps<Value>, 'value'> {
  value: Value | null | undefined;
  options: readonly Choice<Value>[];
  /** Shares one line among short labels that would otherwise just overflow it. */
  spread?: boolean;
}

/** One of a few alternatives, as chips. */
export function ChoiceField<Value extends string | number>(props: ChoiceFieldProps<Value>): ReactElement {
  const { value, onChange, options, disabled, spread, ...frame } = props;
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const chosen = option.value === value;
          const colour = chosen ? 'brand' : 'muted';
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-xl border-[1.5px] py-2 active:opacity-70 ${spread ? 'min-w-11 grow justify-center px-1' : 'px-3.5'} ${chosen ? 'border-accent bg-brand-soft' : 'border-line bg-well'} ${disabled ? 'opacity-60' : ''}`}
            >
              {option.icon && <Icon name={option.icon} size={16} colour={colour} />}
              <Text variant="smallStrong" colour={colour} className="shrink">
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { fill: 'bg-brand-solid', colour: 'on-solid' },
  danger: { fill: 'bg-danger-solid', colour: 'on-solid' },
  soft: { fill: 'bg-brand-soft', colour: 'brand' },
  dangerSoft: { fill: 'bg-danger-soft', colour: 'danger' },
  neutral: { fill: 'bg-well', colour: 'ink' },
  plain: { fill: '', colour: 'brand' },
  /** White, for the gradient header. */
  header: { fill: 'bg-on-solid', colour: 'brand-solid' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says when the label alone is ambiguous, such as "Remove" in a list. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, busy, disabled, accessibilityLabel, className } = props;
  const { fill, colour } = variants[variant];
  const palette = usePalette();
  const size = compact ? 'min-h-11 rounded-xl px-3.5' : 'min-h-[52px] rounded-2xl px-4';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${size} ${fill} ${disabled ? 'opacity-40' : ''} ${className ?? ''}`}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {!busy && icon && <Icon name={icon} size={compact ? 17 : 20} colour={colour} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} colour={colour} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  variant?: keyof typeof iconVariants;
}

const iconVariants = {
  ...variants,
  plain: { fill: '', colour: 'muted' },
  /** Translucent, for the gradient. */
  glass: { fill: 'bg-black/25', colour: 'on-solid' },
} as const;

export function IconButton({ icon, label, onPress, disabled, variant = 'plain' }: IconButtonProps): ReactElement {
  const { fill, colour } = iconVariants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${fill} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} colour={colour} />
    </Pressable>
  );
}

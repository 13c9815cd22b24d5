import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

/** A card of settings rows with a hairline between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {!!title && (
        <Text role="heading" aria-level={2} variant="label" colour="muted" className="px-1">
          {title}
        </Text>
      )}
      <View className="rounded-2xl border border-line bg-card px-4">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index ? 'border-t border-line py-2' : 'py-2'}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  title: string;
  hint?: string;
  /** For a hint with no spaces to wrap at, such as an email address: its middle gives way instead. */
  hintOnOneLine?: boolean;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

export function Row({ title, hint, hintOnOneLine, icon, tone, trailing }: RowProps): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      {icon && <IconTile name={icon} tone={tone} shape="disc" />}
      <View className="flex-1">
        <Text variant="value" colour={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="small" colour="muted" numberOfLines={hintOnOneLine ? 1 : undefined} ellipsizeMode="middle">
            {hint}
          </Text>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </View>
  );
}

interface LinkRowProps extends RowProps {
  onPress: () => void;
}

export function LinkRow({ onPress, trailing, ...row }: LinkRowProps): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      <Row {...row} trailing={trailing ?? <Icon name="chevron-forward" size={18} />} />
    </Pressable>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ value, onChange, disabled, accessibilityLabel, ...row }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  // `inert` and `activeThumbColor` are read by the web build alone.
  const webOnly = { frame: { inert: true }, thumb: { activeThumbColor: palette['on-solid'] } };
  const indicator = (
    <View aria-hidden className="pointer-events-none" {...webOnly.frame}>
      <Switch
        value={value}
        trackColor={{ true: palette.accent, false: palette.control }}
        thumbColor={palette['on-solid']}
        {...webOnly.thumb}
      />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel ?? row.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
    >
      <Row {...row} trailing={indicator} />
    </Pressable>
  );
}

interface OptionRowProps extends Omit<RowProps, 'trailing'> {
  selected: boolean;
  onPress: () => void;
  /** One of several that can be ticked together, not one of a set of alternatives. */
  multiple?: boolean;
  disabled?: boolean;
}

/** A row that is ticked when chosen. */
export function OptionRow({ selected, onPress, multiple, disabled, ...row }: OptionRowProps): ReactElement {
  const [ticked, unticked] = multiple
    ? (['checkbox', 'square-outline'] as const)
    : (['checkmark-circle', 'ellipse-outline'] as const);
  const tick = <Icon name={selected ? ticked : unticked} size={24} colour={selected ? 'brand' : 'control'} />;
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`rounded-2xl border px-3.5 py-2 active:opacity-70 ${selected ? 'border-accent bg-brand-soft' : 'border-line bg-card'} ${disabled ? 'opacity-50' : ''}`}
    >
      <Row {...row} trailing={tick} />
    </Pressable>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon?: IconName;
  tone?: Tone;
  label: string;
  value: string;
  hint?: string;
  trailing?: ReactNode;
}

/** One labelled value on a detail screen. */
export function Fact({ icon, tone, label, value, hint, trailing }: FactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {icon && <IconTile name={icon} tone={tone} shape="disc" />}
      <View className="flex-1">
        <Text variant="caption" colour="muted">
          {label}
        </Text>
        <Text variant="value" selectable>
          {value}
        </Text>
        {!!hint && (
          <Text variant="small" colour="muted">
            {hint}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** One line in a card's well. */
export function FactLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

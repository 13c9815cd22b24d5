import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status. It has its own fill, so it reads the same on a card and on the gradient. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { colour, fill } = tones[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full border border-transparent px-[9px] py-[3px] dark:border-white/15 ${fill}`}
    >
      {icon && <Icon name={icon} size={13} colour={colour} />}
      <Text variant="caption" colour={colour} className="shrink">
        {label}
      </Text>
    </View>
  );
}

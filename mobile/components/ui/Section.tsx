import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface SectionProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  /** A compact Button or a Pill beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** A titled card that groups the fields of a form or the facts of a detail screen. */
export function Section({ icon, title, tone, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-4 rounded-[20px] border border-line bg-card p-4">
      <View className="flex-row items-center gap-2.5">
        <IconTile name={icon} tone={tone} shape="small" />
        <Text role="heading" aria-level={2} variant="strong" className="flex-1">
          {title}
        </Text>
        {action && <View className="max-w-[55%]">{action}</View>}
      </View>
      {children}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone = 'brand', title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-3 p-4">
        <View className={`absolute inset-0 rounded-full opacity-50 ${tones[tone].fill}`} />
        <IconTile name={icon} tone={tone} shape="large" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text colour="muted" className="max-w-xs text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 min-w-44" />}
    </View>
  );
}

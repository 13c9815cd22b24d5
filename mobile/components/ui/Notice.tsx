import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Record<Tone, IconName> = {
  brand: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Compact Buttons under the message. */
  children?: ReactNode;
}

/** A message that stays on the page. */
export function Notice({ tone = 'info', icon = icons[tone], title, message, children }: NoticeProps): ReactElement {
  const { colour, fill } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-2xl p-3.5 ${fill}`}
    >
      <Icon name={icon} colour={colour} />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="smallStrong" colour={colour}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children && <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </View>
  );
}

export type Failure = { message?: string } | null | undefined;

/** Why the last action failed, or nothing if it did not. */
export function FailureNotice({ error }: { error: Failure }): ReactElement | null {
  return error?.message ? <Notice tone="danger" message={error.message} /> : null;
}

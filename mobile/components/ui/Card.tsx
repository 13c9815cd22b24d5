import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

const frame = 'gap-3 rounded-2xl border border-line bg-card p-4';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function Card({ children, onPress, accessibilityLabel, testID }: CardProps): ReactElement {
  const shared = { 'aria-label': accessibilityLabel, testID, children };
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${frame} active:opacity-70`} {...shared} />
  ) : (
    <View role={accessibilityLabel ? 'group' : undefined} className={frame} {...shared} />
  );
}

interface CardHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Usually a Pill. */
  trailing?: ReactNode;
}

export function CardHeading({ icon, tone, title, subtitle, trailing }: CardHeadingProps): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      <IconTile name={icon} tone={tone} />
      <View className="min-h-11 flex-1 justify-center">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing && <View className="max-w-[45%]">{trailing}</View>}
    </View>
  );
}

/** The grey block of facts inside a card. */
export function CardWell({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-1.5 rounded-xl bg-well p-3">{children}</View>;
}

/** A card's last line, under a hairline: the amount on the left, the action on the right. */
export function CardFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">{children}</View>
  );
}

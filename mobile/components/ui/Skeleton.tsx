import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { t } from '@/i18n';
import { Card } from './Card';

/** Pulsing outlines of the cards that are about to load. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[{ gap: 12 }, pulse]}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-xl bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/4 rounded-full bg-line" />
              <View className="h-3 w-2/5 rounded-full bg-line" />
            </View>
          </View>
          <View className="h-14 rounded-xl bg-well" />
        </Card>
      ))}
    </Animated.View>
  );
}

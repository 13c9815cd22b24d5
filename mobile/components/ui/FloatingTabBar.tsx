import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { t } from '@/i18n';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './tabBarMetrics';
import { Text } from './Text';

export interface TabEntry {
  label: string;
  icon: IconName;
  chosenIcon: IconName;
  badge?: number;
  chosen: boolean;
  onPress: () => void;
}

export function FloatingTabBar({ tabs }: { tabs: TabEntry[] }): ReactElement {
  const bottom = useTabBarOffset();
  const blurred = Platform.OS === 'ios';
  return (
    <View className="absolute inset-x-4 rounded-full shadow-lg shadow-black/20" style={{ bottom }}>
      <View
        role="tablist"
        className={`flex-row overflow-hidden rounded-full border border-line px-2 ${blurred ? '' : 'bg-card'}`}
        style={{ height: TAB_BAR_HEIGHT }}
      >
        {blurred && <BlurView tint="systemChromeMaterial" intensity={100} style={StyleSheet.absoluteFill} />}
        {tabs.map((tab) => (
          <TabButton key={tab.label} {...tab} />
        ))}
      </View>
    </View>
  );
}

function TabButton({ label, icon, chosenIcon, badge, chosen, onPress }: TabEntry): ReactElement {
  const backgroundColor = usePalette()['brand-soft'];
  const springing = useAnimatedStyle(() => ({
    opacity: withSpring(chosen ? 1 : 0, { duration: 200 }),
    transform: [{ scaleX: withSpring(chosen ? 1 : 0.4, { duration: 300, dampingRatio: 0.6 }) }],
  }));
  const colour = chosen ? 'brand' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={badge ? t('common.tabs.waiting', { tab: label, count: badge }) : label}
      aria-selected={chosen}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <View className="h-[30px] w-[52px] items-center justify-center">
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor, borderRadius: 15 }, springing]} />
        <Icon name={chosen ? chosenIcon : icon} size={21} colour={colour} />
        {!!badge && (
          <View className="absolute -top-1 left-7 min-w-[18px] items-center rounded-full bg-danger-solid px-1 py-0.5">
            <Text variant="micro" colour="on-solid" maxFontSizeMultiplier={1}>
              {badge > 99 ? '99+' : badge}
            </Text>
          </View>
        )}
      </View>
      <Text variant="micro" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Pressable>
  );
}

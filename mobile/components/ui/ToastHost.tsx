import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { currentToast } from '@/services/toast';
import { useStore } from '@/utils/store';
import { Icon } from './Icon';
import { useTabBarClearance } from './tabBarMetrics';
import { Text } from './Text';

const visibleMs = { success: 3000, error: 7000 };

export function ToastHost(): ReactElement {
  const message = useStore(currentToast);
  const bottom = useTabBarClearance();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => currentToast.set(null), visibleMs[message.kind]);
    return () => clearTimeout(timer);
  }, [message]);

  const failed = message?.kind === 'error';
  const colour = failed ? 'on-solid' : 'page';
  return (
    <View role="status" className="pointer-events-none absolute inset-x-5 items-center" style={{ bottom }}>
      {message && (
        <Animated.View key={message.text} entering={FadeInDown.duration(200)} style={{ maxWidth: '100%' }}>
          <View
            className={`flex-row items-center gap-2.5 rounded-2xl px-4 py-3 ${failed ? 'bg-danger-solid' : 'bg-ink'}`}
          >
            <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} colour={colour} />
            <Text variant="smallStrong" colour={colour} className="shrink">
              {message.text}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}

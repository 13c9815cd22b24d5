import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CLOSING_DRAG = 80;

interface SheetFrameProps {
  /** With the grabber above it, the part that drags the sheet down. */
  heading: ReactNode;
  onDraggedAway: () => void;
  children: ReactNode;
}

export function SheetFrame({ heading, onDraggedAway, children }: SheetFrameProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const dragged = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, finished) => {
      const closing = finished && translationY > CLOSING_DRAG;
      // A closing sheet slides on from where it was let go, and is put back once out of sight.
      dragged.set(withDelay(closing ? 400 : 0, withTiming(0, { duration: 150 })));
      if (closing) onDraggedAway();
    });

  // On Android a modal is outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={{ flexShrink: 1 }}>
      <Animated.View style={[{ flexShrink: 1 }, following]}>
        <View
          className="w-full max-w-xl shrink gap-3 self-center rounded-t-[28px] bg-card"
          style={{ paddingBottom: bottom + 16 }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="gap-3 px-5 pt-2.5">
              <View className="h-1 w-10 self-center rounded-full bg-line" />
              {heading}
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/ui';
import { usePalette } from '@/theme/usePalette';
import { barSpans } from '@/utils/chartScales';

export interface Bar {
  id: string;
  label: string;
  value: number;
  /** The value as people read it. */
  text: string;
}

const BAR_HEIGHT = 12;

/** Bars lie on their side, so that long event names fit and each value can be read out. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const palette = usePalette();
  return (
    <View role="list" className="gap-3.5">
      {barSpans(bars).map(({ id, label, text, value, start, length }) => (
        <View key={id} role="listitem" accessible className="gap-1.5">
          <View className="flex-row items-end gap-3">
            <Text variant="small" numberOfLines={2} className="flex-1">
              {label}
            </Text>
            <Text variant="smallStrong" colour={value < 0 ? 'danger' : 'ink'}>
              {text}
            </Text>
          </View>
          <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={4} fill={palette.well} />
            <Rect
              x={`${start}%`}
              width={`${length}%`}
              height={BAR_HEIGHT}
              rx={4}
              fill={value < 0 ? palette.danger : palette.accent}
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

// The package's index would ship the font of every icon family.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColourName } from '@/theme/palette';
import { tones, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Icons are decoration: the control around one carries the label. */
export function Icon({ name, size = 20, colour = 'muted' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}

const tiles = {
  small: { frame: 'h-8 w-8 rounded-[10px]', size: 17 },
  disc: { frame: 'h-10 w-10 rounded-full', size: 19 },
  tile: { frame: 'h-11 w-11 rounded-xl', size: 22 },
  large: { frame: 'h-[72px] w-[72px] rounded-full', size: 34 },
};

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  shape?: keyof typeof tiles;
}

export function IconTile({ name, tone = 'brand', shape = 'tile' }: IconTileProps): ReactElement {
  return (
    <View className={`items-center justify-center ${tiles[shape].frame} ${tones[tone].fill}`}>
      <Icon name={name} size={tiles[shape].size} colour={tones[tone].colour} />
    </View>
  );
}

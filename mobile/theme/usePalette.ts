import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './palette';

/** The colours of the system's current scheme, for the places that cannot take a class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}

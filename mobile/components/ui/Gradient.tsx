import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/usePalette';

/** Fills its parent. It stays dark for most of its width, so that white text on it can be read. */
export function Gradient(): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette['header-start'], palette['header-middle'], palette['header-end']]}
      locations={[0, 0.62, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

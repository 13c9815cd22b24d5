import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { fontFamily, palettes, type Palette } from './theme/palette';

function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]));
}

export default {
  content: { relative: true, files: ['./{app,components,theme}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships without module types
  presets: [require('nativewind/preset') as Config],
  darkMode: 'media',
  // Each weight is its own font file, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily,
    extend: { colors: Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])) },
  },
  plugins: [
    plugin((tailwind) =>
      tailwind.addBase({
        ':root': cssVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;

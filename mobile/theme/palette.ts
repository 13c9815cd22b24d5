// Every colour in the app. Each name is also a Tailwind colour: `bg-card`, `text-muted`, `border-line`.
const shared = {
  'brand-solid': '#047857',
  'danger-solid': '#B91C1C',
  'warning-solid': '#92400E',
  accent: '#10B981',
  'on-solid': '#FFFFFF',
};

const light = {
  ...shared,
  page: '#F9FAFB',
  card: '#FFFFFF',
  well: '#F3F4F6',
  line: '#E5E7EB',
  control: '#868E9C',
  ink: '#111827',
  muted: '#565F6E',
  brand: '#047857',
  'brand-soft': '#E3F8EE',
  warning: '#A84B08',
  'warning-soft': '#FEF3C7',
  danger: '#B91C1C',
  'danger-soft': '#FEE8E8',
  info: '#1D4ED8',
  'info-soft': '#E4EEFE',
  'header-start': '#065F46',
  'header-middle': '#047857',
  'header-end': '#10B981',
};

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  ...shared,
  page: '#111827',
  card: '#1F2937',
  well: '#2A3545',
  line: '#374151',
  control: '#7C8696',
  ink: '#F9FAFB',
  muted: '#AEB6C3',
  brand: '#4ADEA8',
  'brand-soft': '#17403C',
  warning: '#FBBF24',
  'warning-soft': '#433822',
  danger: '#FCA5A5',
  'danger-soft': '#4A2730',
  info: '#93C5FD',
  'info-soft': '#213759',
  'header-start': '#053B2E',
  'header-middle': '#065F46',
  'header-end': '#08875F',
};

export const palettes = { light, dark };

export const fontFamily = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
};

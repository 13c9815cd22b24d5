import type { ColourName } from './palette';

/** What a colour means: good, needs attention, wrong, for information, or nothing special. */
export type Tone = 'brand' | 'warning' | 'danger' | 'info' | 'neutral';

export const tones = {
  brand: { colour: 'brand', fill: 'bg-brand-soft' },
  warning: { colour: 'warning', fill: 'bg-warning-soft' },
  danger: { colour: 'danger', fill: 'bg-danger-soft' },
  info: { colour: 'info', fill: 'bg-info-soft' },
  neutral: { colour: 'muted', fill: 'bg-well' },
} as const satisfies Record<Tone, { colour: ColourName; fill: string }>;

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const variants = {
  display: 'font-bold text-3xl',
  title: 'font-bold text-2xl',
  heading: 'font-bold text-lg leading-6',
  strong: 'font-bold text-base leading-[22px]',
  value: 'font-semibold text-base leading-[22px]',
  body: 'font-medium text-base leading-[22px]',
  small: 'font-medium text-sm',
  smallStrong: 'font-bold text-sm',
  caption: 'font-semibold text-xs',
  label: 'font-bold text-xs uppercase tracking-wide',
  micro: 'font-bold text-[11px] leading-[14px]',
};

const colours = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  'on-solid': 'text-on-solid',
  'brand-solid': 'text-brand-solid',
  page: 'text-page',
};

export type TextColour = keyof typeof colours;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  colour?: TextColour;
}

/** All text in the app. `className` is for layout; size and colour come from `variant` and `colour`. */
export function Text({ variant = 'body', colour = 'ink', className = '', ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${variants[variant]} ${colours[colour]} ${className}`}
      {...props}
    />
  );
}

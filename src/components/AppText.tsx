import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Ink } from './theme';

const VARIANTS = {
  title: 'font-inter-bold text-2xl',
  heading: 'font-inter-bold text-lg',
  strong: 'font-inter-semibold text-base',
  body: 'font-inter text-base',
  label: 'font-inter-semibold text-sm',
  caption: 'font-inter text-sm',
  overline: 'font-inter-semibold text-xs uppercase tracking-wider',
} as const;

const INKS: Record<Ink, string> = {
  foreground: 'text-foreground',
  subtle: 'text-subtle',
  'on-primary': 'text-on-primary',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export const figures = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Captions and overlines are subtle unless told otherwise. */
  ink?: Ink;
  /** Digits of one width, for numbers that line up. */
  tabular?: boolean;
}

export function AppText({ variant = 'body', ink, tabular, className = '', ...text }: AppTextProps): ReactElement {
  const colour = INKS[ink ?? (variant === 'caption' || variant === 'overline' ? 'subtle' : 'foreground')];
  return (
    <Text className={`${VARIANTS[variant]} ${colour} ${className}`} style={tabular && figures.tabular} {...text} />
  );
}

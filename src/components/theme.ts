import { useColorScheme, useWindowDimensions } from 'react-native';
import palette from './palette.json';

export type Palette = typeof palette.light;
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';
export type Ink = 'foreground' | 'subtle' | 'on-primary' | Exclude<Tone, 'neutral'>;

export const TINTS: Record<Tone, string> = {
  neutral: 'bg-muted',
  info: 'bg-info-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};

export function inkOn(tone: Tone): Ink {
  return tone === 'neutral' ? 'subtle' : tone;
}

/** The theme's colours as values, for what takes no class: icons, charts and placeholders. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}

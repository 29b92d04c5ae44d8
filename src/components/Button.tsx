import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { usePalette, type Ink } from './theme';

const KINDS = {
  primary: { box: 'bg-primary', ink: 'on-primary' },
  secondary: { box: 'border border-input bg-card', ink: 'foreground' },
  danger: { box: 'bg-danger-tint', ink: 'danger' },
  quiet: { box: '', ink: 'info' },
} satisfies Record<string, { box: string; ink: Ink }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the label alone would be ambiguous. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  glyph,
  busy,
  disabled,
  spokenLabel,
  className = '',
}: ButtonProps): ReactElement {
  const { box, ink } = KINDS[kind];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : glyph && <Icon glyph={glyph} ink={ink} />}
      <AppText variant="strong" ink={ink} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  ink?: Ink;
  disabled?: boolean;
}

export function IconButton({ label, glyph, onPress, ink = 'foreground', disabled }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:bg-muted ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon glyph={glyph} ink={ink} size={22} />
    </Pressable>
  );
}

/** The screen's main action, for `Page`'s `floating`. */
export function FloatingButton({
  label,
  glyph,
  onPress,
}: Pick<IconButtonProps, 'label' | 'glyph' | 'onPress'>): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2 rounded-full bg-primary pl-5 pr-6 shadow-lg active:opacity-80"
    >
      <Icon glyph={glyph} ink="on-primary" size={24} />
      <AppText variant="strong" ink="on-primary">
        {label}
      </AppText>
    </Pressable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type Ink } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  ink?: Ink;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(({ glyph: Drawing, ink = 'subtle', size = 20 }: IconProps): ReactElement => (
  <View aria-hidden>
    <Drawing color={usePalette()[ink]} size={size} />
  </View>
));

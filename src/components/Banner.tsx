import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, TriangleAlertIcon } from './icons';
import { inkOn, TINTS, type Tone } from './theme';

const GLYPHS: Record<Tone, Glyph> = {
  neutral: InfoIcon,
  info: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  glyph?: Glyph;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, glyph, children }: BannerProps): ReactElement {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} className={`flex-row gap-3 rounded-xl p-3 ${TINTS[tone]}`}>
      <Icon glyph={glyph ?? GLYPHS[tone]} ink={inkOn(tone)} />
      <View className="flex-1 gap-1">
        {title ? (
          <AppText variant="label" ink={inkOn(tone)}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" ink="foreground" selectable>
          {message}
        </AppText>
        {children ? <View className="mt-1 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}

/** Shows an action's `problem`, if it has one. */
export function Problem({ message }: { message: string | null | undefined }): ReactElement | null {
  return message ? <Banner tone="danger" message={message} /> : null;
}

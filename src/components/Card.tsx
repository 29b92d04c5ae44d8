import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { ChevronRightIcon } from './icons';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the default padding and gap. */
  className?: string;
  testID?: string;
}

export function Card({ children, onPress, className = 'gap-3 p-4', testID }: CardProps): ReactElement {
  const box = `overflow-hidden rounded-xl border border-border bg-card ${className}`;
  return onPress ? (
    <Pressable role="button" testID={testID} onPress={() => onPress()} className={`${box} active:opacity-70`}>
      {children}
    </Pressable>
  ) : (
    <View testID={testID} className={box}>
      {children}
    </View>
  );
}

interface LinkCardProps {
  title: string;
  detail?: string;
  glyph?: Glyph;
  /** Pills, under the text. */
  children?: ReactNode;
  onPress: () => void;
}

/** A row of a list that opens something. */
export function LinkCard({ title, detail, glyph, children, onPress }: LinkCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="min-h-16 flex-row items-center gap-3 px-4 py-3">
      {glyph && (
        <View className="rounded-lg bg-info-tint p-2.5">
          <Icon glyph={glyph} ink="info" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        {children ? <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View> : null}
      </View>
      <Icon glyph={ChevronRightIcon} />
    </Card>
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="overline" className="mt-3">
      {children}
    </AppText>
  );
}

/** A labelled value. `large` is for totals. */
export function Fact({
  label,
  value,
  large,
  className = '',
}: {
  label: string;
  value: string;
  large?: boolean;
  className?: string;
}): ReactElement {
  return (
    <View className={className}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant={large ? 'title' : 'strong'} tabular>
        {value}
      </AppText>
    </View>
  );
}

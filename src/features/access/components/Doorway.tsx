import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText, usePalette } from '../../../components';

const styles = StyleSheet.create({ fill: { flex: 1 } });

function BoreMark(): ReactElement {
  const { primary, 'on-primary': line } = usePalette();
  return (
    <Svg width={64} height={64} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={primary} />
      <Path d="M9 22H55" stroke={line} strokeWidth={3} strokeLinecap="round" opacity={0.6} />
      <Path d="M14 22C19 52 45 52 50 22" stroke={line} strokeWidth={4.5} strokeLinecap="round" fill="none" />
      <Circle cx={14} cy={22} r={4.5} fill={line} />
      <Circle cx={50} cy={22} r={4.5} fill={line} />
    </Svg>
  );
}

interface DoorwayProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of every screen that comes before sign-in. */
export function Doorway({ title, subtitle, children }: DoorwayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-md grow justify-center gap-4 self-center p-6"
        >
          <View aria-hidden>
            <BoreMark />
          </View>
          <View>
            <AppText role="heading" aria-level={1} variant="title">
              {title}
            </AppText>
            <AppText ink="subtle">{subtitle}</AppText>
          </View>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Problem } from './Banner';
import { Button, IconButton } from './Button';
import { XIcon } from './icons';
import { useIsWide } from './theme';

const styles = StyleSheet.create({ fill: { flex: 1 } });

interface SheetProps {
  title: string;
  /** Also called for Android's Back, the Escape key and a tap outside. */
  onClose: () => void;
  children: ReactNode;
  /** Switch off while a finger draws inside the sheet. */
  scrolls?: boolean;
}

/** Rises from the bottom on a phone and sits in the middle of a wide window. It is open while it is rendered. */
export function Sheet({ title, onClose, children, scrolls = true }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
          <View
            className={`flex-1 items-center bg-black/60 ${wide ? 'justify-center' : 'justify-end'}`}
            style={{ paddingTop: insets.top + 24 }}
          >
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
            <View
              className={`w-full max-w-lg shrink bg-card ${wide ? 'rounded-3xl' : 'rounded-t-3xl'}`}
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center pl-5 pr-2 pt-3">
                <AppText role="heading" aria-level={2} variant="heading" className="flex-1">
                  {title}
                </AppText>
                <IconButton label="Close" glyph={XIcon} ink="subtle" onPress={onClose} />
              </View>
              <ScrollView
                scrollEnabled={scrolls}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-5 pb-5 pt-1"
              >
                {children}
              </ScrollView>
            </View>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  problem?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  destructive,
  busy,
  disabled,
  problem,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <AppText>{message}</AppText> : null}
      {children}
      <Problem message={problem} />
      <Button
        label={confirmLabel}
        kind={destructive ? 'danger' : 'primary'}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button label="Cancel" kind="secondary" onPress={onClose} />
    </Sheet>
  );
}

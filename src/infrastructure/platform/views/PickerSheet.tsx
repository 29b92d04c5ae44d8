import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PickerSheetProps {
  title: string;
  children: ReactNode;
  onClose(): void;
}

/** The pickers of iOS are too tall for a form, so they open at the bottom of the screen. */
export function PickerSheet({ title, children, onClose }: PickerSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <Pressable accessible={false} className="flex-1 bg-black/50" onPress={onClose} />
      <View className="bg-card" style={{ paddingBottom: bottom }} onAccessibilityEscape={onClose}>
        <View className="flex-row items-center border-b border-border pl-4">
          <Text role="heading" numberOfLines={2} className="flex-1 font-inter text-base text-subtle">
            {title}
          </Text>
          <Pressable role="button" onPress={onClose} className="min-h-12 justify-center px-4 active:opacity-70">
            <Text className="font-inter-semibold text-base text-info">Done</Text>
          </Pressable>
        </View>
        {children}
      </View>
    </Modal>
  );
}

import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { ControlButton } from './ControlButton';
import { ControlFace } from './ControlFace';
import { PickerSheet } from './PickerSheet';
import type { Choice, ChoiceInputProps } from './props';

export function ChoiceInput({
  label,
  value,
  options,
  placeholder,
  onChange,
  ...state
}: ChoiceInputProps): ReactElement {
  const [sheetIsOpen, setSheetIsOpen] = useState(false);
  const scheme = useColorScheme();
  const chosen = options.find((option: Choice): boolean => option.value === value);
  const face = { ...state, text: chosen?.label ?? placeholder, empty: chosen === undefined };
  const picker = {
    accessibilityLabel: label,
    selectedValue: chosen?.value ?? '',
    onValueChange: (picked: string | null): void => onChange(picked || null),
    // The placeholder is an item, or the picker would show the first option as though it had been chosen.
    children: [{ value: '', label: placeholder }, ...options].map((option: Choice): ReactElement => (
      <Picker.Item key={option.value} {...option} />
    )),
  };

  if (Platform.OS === 'android') {
    // Android's own control lies unseen over the face. Its dialog takes its colours from the theme when it is made.
    return (
      <View>
        <ControlFace {...face} />
        <View style={styles.unseen}>
          <Picker key={scheme} {...picker} prompt={label} enabled={!state.disabled} />
        </View>
      </View>
    );
  }

  return (
    <>
      <ControlButton {...face} label={label} onOpen={(): void => setSheetIsOpen(true)} />
      {sheetIsOpen && (
        <PickerSheet title={label} onClose={(): void => setSheetIsOpen(false)}>
          <Picker {...picker} itemStyle={scheme === 'dark' ? styles.darkWheel : styles.lightWheel} />
        </PickerSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  unseen: { ...StyleSheet.absoluteFill, justifyContent: 'center', opacity: 0.01 },
  lightWheel: { color: 'black', fontFamily: 'Inter-Regular' },
  darkWheel: { color: 'white', fontFamily: 'Inter-Regular' },
});

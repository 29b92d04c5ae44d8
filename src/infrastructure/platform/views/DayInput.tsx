import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Alert, Platform, View } from 'react-native';
import { dayOf, localNoon, spellDay } from '../../../domain/days';
import { ControlButton } from './ControlButton';
import { PickerSheet } from './PickerSheet';
import type { DayInputProps } from './props';

export function DayInput({ label, value, onChange, ...state }: DayInputProps): ReactElement {
  const [sheetIsOpen, setSheetIsOpen] = useState(false);
  const shownDay = value ?? dayOf(Date.now());
  const calendar = {
    mode: 'date',
    value: localNoon(shownDay),
    onValueChange: (_event: unknown, picked: Date): void => onChange(dayOf(picked)),
  } as const;

  function open(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...calendar,
        onError: (error: Error): void => Alert.alert('The calendar did not open', error.message),
      });
      return;
    }
    // The calendar of iOS opens with today marked and reports no tap on the marked day.
    if (value === null) onChange(shownDay);
    setSheetIsOpen(true);
  }

  return (
    <>
      <ControlButton {...state} label={label} text={spellDay(value)} empty={value === null} onOpen={open} />
      {sheetIsOpen && (
        <PickerSheet title={label} onClose={(): void => setSheetIsOpen(false)}>
          <View className="items-center">
            <DateTimePicker {...calendar} display="inline" />
          </View>
        </PickerSheet>
      )}
    </>
  );
}

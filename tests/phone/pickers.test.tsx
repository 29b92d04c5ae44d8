import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { ChoiceInput } from '../../src/infrastructure/platform/views/ChoiceInput';
import { DayInput } from '../../src/infrastructure/platform/views/DayInput';

const ios = Platform.OS === 'ios';
const hostNamed = (name: RegExp) =>
  screen.UNSAFE_root.find(node => typeof node.type === 'string' && name.test(node.type));

/** Answers the system's calendar, and returns the moment that it was opened on. */
async function pickMoment(label: string, moment: Date) {
  const nativeEvent = { timestamp: moment.getTime(), utcOffset: 0 };
  NativeModules.RNCDatePicker?.open.mockResolvedValue({ action: 'dateSetAction', ...nativeEvent });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: label })));
  if (!ios) return new Date(NativeModules.RNCDatePicker.open.mock.lastCall[0].value);
  const calendar = hostNamed(/RNDateTimePicker/);
  const openedOn = new Date(calendar.props.date);
  act(() => calendar.props.onChange({ nativeEvent }));
  fireEvent.press(screen.getByText('Done'));
  return openedOn;
}

function pickItem(label: string, index: number) {
  if (!ios) return act(() => hostNamed(/DialogPicker/).props.onSelect({ nativeEvent: { position: index } }));
  fireEvent.press(screen.getByRole('button', { name: label }));
  act(() => hostNamed(/RNCPicker/).props.onChange({ nativeEvent: { newIndex: index } }));
  fireEvent.press(screen.getByText('Done'));
}

test('a day is the one on the wall calendar, whatever the hour', async () => {
  const onChange = jest.fn();
  render(<DayInput label="Log date" value="2027-03-14" onChange={onChange} />);
  expect(screen.getByRole('button', { name: 'Log date' })).toHaveAccessibilityValue({ text: 'Mar 14, 2027' });
  expect(await pickMoment('Log date', new Date(2027, 0, 31, 23, 59))).toEqual(new Date(2027, 2, 14, 12));
  await pickMoment('Log date', new Date(2027, 1, 1, 0, 1));
  expect(onChange.mock.calls).toEqual([['2027-01-31'], ['2027-02-01']]);
});

test('the first option can be chosen, and the placeholder gives null', () => {
  const onChange = jest.fn();
  const options = ['N', 'NE'].map(value => ({ value, label: value }));
  render(<ChoiceInput label="Direction" value={null} options={options} placeholder="Choose" onChange={onChange} />);
  pickItem('Direction', 1);
  pickItem('Direction', 0);
  expect(onChange.mock.calls).toEqual([['N'], [null]]);
});

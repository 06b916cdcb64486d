import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { store } from '@/store/store';
import { signInAs } from '@/testing/render';
import { DateBox } from './date-box';

/** Answers each picker that the platform shows with the same moment. Returns the value, and the pickers. */
async function pick(mode, value, moment) {
  await signInAs('planner');
  const onChange = jest.fn();
  const pickers = [];
  const answer = (picker) => {
    pickers.push([picker.mode, picker.timeZoneName]);
    picker.onChange({ type: 'set' }, new Date(moment));
  };
  DateTimePickerAndroid.open.mockImplementation(answer);
  render(
    <Provider store={store}>
      <DateBox label="When" mode={mode} zone="Asia/Tokyo" value={value} onChange={onChange} />
    </Provider>,
  );
  fireEvent.press(screen.getByRole('button'));
  if (Platform.OS === 'ios') answer(screen.UNSAFE_getByType('DateTimePicker').props);
  return { values: onChange.mock.calls.flat(), pickers };
}

test("a day is the zone's day", async () => {
  const { values, pickers } = await pick('date', '2027-01-06', '2027-01-09T16:00:00Z');
  expect(values).toEqual(['2027-01-10']);
  expect(pickers).toEqual([['date', 'Asia/Tokyo']]);
});

test('a moment is picked in the zone, to the minute', async () => {
  const { values, pickers } = await pick('datetime', '2027-01-06T08:00:00.000Z', '2027-01-09T16:05:42Z');
  expect(values).toEqual(['2027-01-09T16:05:00.000Z']);
  expect(pickers.map(([mode]) => mode)).toEqual(
    Platform.select({ ios: ['datetime'], android: ['date', 'time'] }),
  );
});

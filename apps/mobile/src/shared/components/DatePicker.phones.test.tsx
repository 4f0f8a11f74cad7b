import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { androidCalendar } from '@/testing/nativeModules';
import { pickDate } from '@/testing/phone';
import { DateField } from './DateField';

const isAndroid = Platform.OS === 'android';
const onChange = jest.fn();
const field = () => (
  <DateField
    label="Day"
    value="2026-06-10"
    min="2026-06-01"
    max="2026-06-18"
    onChange={(date) => onChange(date)}
  />
);
const open = () => act(async () => fireEvent.press(screen.getByLabelText(/^Day:/)));

beforeEach(() => {
  jest.clearAllMocks();
  render(field());
});

test.each([0, 23])('a day picked at hour %i of the phone’s clock stays that day', async (hour) => {
  await pickDate(/^Day:/, new Date(2026, 5, 12, hour, 30));
  expect(onChange.mock.calls).toEqual([['2026-06-12']]);
});

test('the whole of the first and the last day can be picked', async () => {
  await open();
  const { minimumDate, maximumDate } = isAndroid
    ? androidCalendar.open.mock.lastCall[0]
    : screen.getByTestId('calendar').props;
  expect([minimumDate, maximumDate]).toEqual([
    +new Date(2026, 5, 1),
    +new Date(2026, 5, 18, 23, 59),
  ]);
});

test('a dismissed calendar changes nothing', async () => {
  if (isAndroid) androidCalendar.open.mockResolvedValueOnce({ action: 'dismissedAction' });
  await open();
  if (!isAndroid) fireEvent.press(screen.getByLabelText('Close'));
  expect(onChange).not.toHaveBeenCalled();
});

if (isAndroid) {
  test('a refresh of the page behind it does not set the open calendar back', async () => {
    await open();
    screen.rerender(field());
    expect(androidCalendar.open).toHaveBeenCalledTimes(1);
  });
}

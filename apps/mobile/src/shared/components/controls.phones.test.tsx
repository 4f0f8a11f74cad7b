import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, Switch, TextInput } from 'react-native';
import { Banner } from './Banner';
import { ChartScrubber } from './charts/ChartScrubber';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { Toggle } from './Toggle';

// What React Native does differently from a browser, which no browser test can show.

beforeEach(() => jest.clearAllMocks());

test('a switch has a name, although the native one ignores aria-label', () => {
  render(<Toggle label="Flip clamp" value onChange={() => {}} />);
  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe('Flip clamp');
});

test('VoiceOver can step through a chart, although iOS knows no slider role', () => {
  render(<ChartScrubber label="Solar" slots={3} width={300} describe={() => null} />);
  const { role, accessibilityRole } = screen.getByLabelText('Solar').props;
  expect(role ?? accessibilityRole).toBe('adjustable');
});

test('a shown password is kept from the ordinary keyboard', () => {
  const keyboard = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';
  render(<TextField secret label="Password" />);
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(true);
  fireEvent.press(screen.getByLabelText('Show password'));
  const { keyboardType, secureTextEntry } = screen.getByLabelText('Password').props;
  expect([keyboardType, secureTextEntry]).toEqual([keyboard, undefined]);
});

test('a screen reader hears of an error, but not of every note', () => {
  render(
    <>
      <TextField label="Password" error="Wrong password" />
      <Banner tone="danger" title="Not saved" message="You are offline." />
      <Banner tone="info" message="Prices include tax." />
    </>,
  );
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Wrong password'],
    ['Not saved. You are offline.'],
  ]);
});

// Android scrolls to the field by itself.
if (Platform.OS === 'ios') {
  test('the keyboard does not hide the field at the foot of a tall sheet', () => {
    const field = { measureLayout: (_, found) => found(0, 450, 300, 50) };
    const focus = jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue(field as never);
    render(
      <Sheet visible title="Time window" onClose={() => {}}>
        <TextField label="Export price" />
      </Sheet>,
    );
    const scroller = screen.UNSAFE_getByType(ScrollView);
    const resize = (height: number) =>
      fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });

    resize(600);
    expect(scroller.instance.scrollTo).not.toHaveBeenCalled();
    resize(340);
    const [{ y }] = scroller.instance.scrollTo.mock.lastCall;
    expect(y).toBeGreaterThanOrEqual(500 - 340);
    expect(y).toBeLessThanOrEqual(450);
    focus.mockRestore();
  });
}

// What a user does outside the app's own views, as each system reports it.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { androidCalendar } from './nativeModules';

export async function pickDate(field: string | RegExp, moment: Date) {
  const picked = { timestamp: moment.getTime(), utcOffset: -moment.getTimezoneOffset() };
  if (Platform.OS === 'android') {
    androidCalendar.open.mockResolvedValueOnce({ action: 'dateSetAction', ...picked });
  }
  await act(async () => fireEvent.press(screen.getByLabelText(field)));
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('calendar'), 'change', { nativeEvent: picked });
    fireEvent.press(screen.getByText('Done'));
  }
}

/** Android hands a notification's data back as JSON text. */
export const tapOn = (identifier: string, data: object) => ({
  notification: {
    request: {
      identifier,
      content: Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data },
    },
  },
});

/** Android gives its Back button to the topmost dialog, and to the app only when there is none. */
export const pressSystemBack = () =>
  act(async () => {
    const dialog = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
    if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });

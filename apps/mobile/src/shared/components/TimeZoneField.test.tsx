import { fireEvent, render, screen } from '@testing-library/react-native';
import { TimeZoneField } from './TimeZoneField';

test.each([
  ['India', 'Asia/Kolkata'],
  ['GMT', 'UTC'],
  ['gmt+5:30', 'Asia/Colombo'],
  ['são paulo', 'America/Sao_Paulo'],
])('a search for %s puts %s first', async (typed, zone) => {
  const onChange = jest.fn();
  render(<TimeZoneField value="Europe/Berlin" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText(/^Time zone:/));
  fireEvent.changeText(await screen.findByLabelText('Search'), typed);
  fireEvent.press((await screen.findAllByText(/^(?!Europe.Berlin)(UTC|\w+\/.+)$/))[0]);
  expect(onChange).toHaveBeenCalledWith(zone);
});

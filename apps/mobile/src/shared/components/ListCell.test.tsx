import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

test('a size that arrives late goes to the row that the cell shows now, or nowhere', () => {
  const [before, now] = [jest.fn(), jest.fn()];
  render(<ListCell onLayout={before} />);
  const reportLate = screen.root.props.onLayout;

  screen.rerender(<ListCell onLayout={now} />);
  reportLate({});
  screen.unmount();
  reportLate({});

  expect(before).not.toHaveBeenCalled();
  expect(now).toHaveBeenCalledTimes(1);
});

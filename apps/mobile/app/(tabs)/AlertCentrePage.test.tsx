import { act, fireEvent, screen } from '@testing-library/react-native';
import { openLiveMeter, pass } from '@/features/live/testing/liveMeter';
import { useConnectionStore } from '@/stores/connectionStore';
import { AlertCentrePage } from './AlertCentrePage';

jest.mock('@/features/alerts/services/notifier', () => ({
  notifier: { permission: async () => 'granted' },
}));

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(100);
}

async function typeRule() {
  const app = await openLiveMeter(AlertCentrePage);
  await press('Add rule');
  fireEvent.press(screen.getByRole('radio', { name: /High import/ }));
  fireEvent.changeText(screen.getByLabelText('Threshold'), '3 kW');
  return { ...app, rules: () => app.backend.state.rules };
}

async function saveRule() {
  const app = await typeRule();
  await press('Save');
  return app;
}

const rule = /Import above 3,000.W/;

test('Enter twice saves one rule', async () => {
  const { rules } = await typeRule();
  fireEvent(screen.getByLabelText('Threshold'), 'submitEditing');
  fireEvent(screen.getByLabelText('Threshold'), 'submitEditing');
  await pass(100);
  expect(rules()).toMatchObject([{ thresholdW: 3000 }]);
  expect(screen.getByText(rule)).toBeOnTheScreen();
});

test('a lost reply is not called a failure, and trying again saves no second rule', async () => {
  const { backend, rules } = await typeRule();
  backend.repliesToLose = 1;
  await press('Save');
  expect(screen.getByText(/may or may not have been done/)).toBeOnTheScreen();
  await press('Save');
  expect(screen.queryByText('New rule')).toBeNull();
  expect(rules()).toHaveLength(1);
});

test('a save that is on its way cannot be discarded', async () => {
  const { backend, rules } = await typeRule();
  let answer;
  backend.held = new Promise((resolve) => (answer = resolve));
  await press('Save');
  fireEvent(screen.getByLabelText('New rule'), 'requestClose');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  answer();
  await pass(100);
  expect(screen.queryByText('New rule')).toBeNull();
  expect(rules()).toHaveLength(1);
});

test('off, on and off again ends off, although the first reply was lost', async () => {
  const { backend, rules } = await saveRule();
  backend.repliesToLose = 1;
  for (const enabled of [false, true, false]) {
    fireEvent(screen.getByRole('switch', { name: rule }), 'valueChange', enabled);
    await pass(100);
    expect(rules()).toMatchObject([{ enabled }]);
  }
});

test('a switch that another phone turned back is really set again after a lost reply', async () => {
  const { backend, rules } = await saveRule();
  const switchOff = () =>
    fireEvent(screen.getByRole('switch', { name: rule }), 'valueChange', false);
  backend.repliesToLose = 1;
  switchOff();
  await pass(100);
  rules()[0].enabled = true;
  switchOff();
  await pass(100);
  expect(rules()).toMatchObject([{ enabled: false }]);
});

test('a rule deleted on another phone leaves the list at once', async () => {
  const { backend, frames } = await saveRule();
  backend.state.rules = [];
  frames.emit({ type: 'changed', meterId: null, what: 'alert-rules' });
  await pass(600);
  expect(screen.queryByText(rule)).toBeNull();
});

test('a rule that is gone already can still be deleted', async () => {
  const { backend } = await saveRule();
  backend.state.rules = [];
  await press(rule);
  await press('Delete rule');
  await press('Delete');
  expect(screen.getByText('No alert rules yet')).toBeOnTheScreen();
});

test('an edit does not undo what another phone changed meanwhile', async () => {
  const { backend, rules } = await saveRule();
  await press(rule);
  const { id: meterId } = backend.addMeter();
  rules()[0].meterId = meterId;
  fireEvent.changeText(screen.getByLabelText('Threshold'), '4000');
  await press('Save');
  expect(rules()).toMatchObject([{ meterId, thresholdW: 4000 }]);
});

test('“You are offline” goes when the network returns', async () => {
  await saveRule();
  act(() => useConnectionStore.setState({ hasNetwork: false }));
  fireEvent(screen.getByRole('switch', { name: rule }), 'valueChange', false);
  await pass(100);
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  act(() => useConnectionStore.setState({ hasNetwork: true }));
  await pass(100);
  expect(screen.queryByText(/You are offline/)).toBeNull();
});

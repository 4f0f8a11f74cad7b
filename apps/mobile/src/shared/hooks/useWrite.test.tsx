import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { RequestFailure } from '@/lib/failure';
import { http } from '@/lib/http';
import { queryClient } from '@/lib/queryClient';
import { useToastStore } from '@/stores/toastStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { useWrite } from './useWrite';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const writeWith = (options) => renderHook(() => useWrite(options), { wrapper }).result.current;

test('a failed write is reported although the next one in its queue succeeds', async () => {
  const { mutateAsync } = writeWith({
    scope: { id: 'site' },
    mutationFn: async (answer) =>
      answer === 'first' && Promise.reject(new RequestFailure('internal', 500)),
  });
  await act(() => Promise.allSettled([mutateAsync('first'), mutateAsync('second')]));
  expect(useToastStore.getState().toast).toMatchObject({ failed: true });
});

test('a slow write is still done once if another succeeds while it waits', async () => {
  const backend = await fakeBackend();
  const rule = { meterId: backend.addMeter().id, kind: 'meter_offline', enabled: true };
  const other = writeWith({ mutationFn: async () => {} });
  let lose;
  backend.held = new Promise((resolve) => (lose = resolve));
  backend.repliesToLose = 1;
  const slow = http.post('/alert-rules', rule);
  await jest.advanceTimersByTimeAsync(10);
  await act(() => other.mutateAsync());
  lose();
  await expect(slow).rejects.toMatchObject({ code: 'unreachable' });

  await http.post('/alert-rules', rule);
  expect(backend.state.rules).toHaveLength(1);
});

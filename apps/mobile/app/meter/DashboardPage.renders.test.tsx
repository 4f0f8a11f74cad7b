import { openLiveMeter, pass } from '@/features/live/testing/liveMeter';
import { DashboardPage } from './DashboardPage';

// React tells its developer tools of each commit. This hook must be there before React loads.
jest.mock('react', () => {
  const hook = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberUnmount() {},
    onCommitFiberRoot: (_: number, root: unknown) => (globalThis as any).onCommit?.(root),
  };
  Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  return jest.requireActual('react');
});

const PERFORMED_WORK = 1;

/** The components at which a render began: a text with what it says now, a bar by its name. */
function renderRoots(fiber: any): string[] {
  if (!fiber) return [];
  const { flags, type, memoizedProps: props, child, alternate, sibling } = fiber;
  const own =
    flags & PERFORMED_WORK
      ? [type.name === 'LiveText' ? child.memoizedProps : (props.testID ?? type.name)]
      : child === alternate?.child
        ? []
        : renderRoots(child);
  return [...own, ...renderRoots(sibling)];
}

const TIME = expect.stringMatching(/^Last update /);

async function rendersFor(next: { grid: number[]; solar: number[] }) {
  // The start of a chart step, so that the frames below fall into one.
  jest.setSystemTime(new Date('2027-06-15T12:00:00Z'));
  const { send } = await openLiveMeter(DashboardPage);
  for (let second = 0; second < 2; second++) {
    await send({ grid: [-400, -350, -250], solar: [1000, 1000, 1000] });
    await pass(1000);
  }
  const rendered: string[] = [];
  Object.assign(globalThis, {
    onCommit: (root: any) => rendered.push(...renderRoots(root.current)),
  });
  await send(next);
  Object.assign(globalThis, { onCommit: undefined });
  return rendered.sort();
}

it('re-renders only the time for a frame whose digits are the same', async () => {
  const sameDigits = { grid: [-401, -349, -250], solar: [1001, 1000, 999] };
  expect(await rendersFor(sameDigits)).toEqual([TIME]);
});

it('re-renders only what shows a changed value', async () => {
  const lampOnY = { grid: [-400, -290, -250], solar: [1000, 1000, 1000] };
  expect(await rendersFor(lampOnY)).toEqual([
    // Y's load and the total, then the same for the grid.
    '0.71',
    '2.06',
    TIME,
    'Y-grid-bar',
    'Y-load-bar',
    '−0.29',
    '−0.94',
  ]);
});

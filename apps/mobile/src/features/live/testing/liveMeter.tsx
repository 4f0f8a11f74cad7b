import { act } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { fakeBackend } from '@/testing/fakeBackend';
import { renderPage } from '@/testing/render';
import { LiveConnection } from '../components/LiveConnection';
import { ScriptedFrames } from './scriptedFrames';

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens a page about one meter, on the in-memory routes and scripted frames. */
export async function openLiveMeter(Page: ComponentType<any>, fields: object = {}) {
  const backend = await fakeBackend();
  const meter = backend.addMeter({ kind: 'solar_6ch', name: 'Linden House', ...fields });
  backend.on('GET /meters/:id/recent', () => {
    const now = new Date(Date.now() + frames.serverAheadMs).toISOString();
    return { start: new Date(0).toISOString(), now, stepMs: 5000, grid: [], solar: [] };
  });
  const frames = new ScriptedFrames();
  const Connected = (props: object) => (
    <>
      <LiveConnection openSocket={frames.open} />
      <Page {...props} />
    </>
  );
  const start = async () => {
    const view = renderPage(Connected, { meterId: meter.id });
    await pass(100);
    return view;
  };
  const view = await start();
  return {
    backend,
    meter,
    frames,
    view,
    start,
    async send(reading: Parameters<ScriptedFrames['frame']>[1], ageMs = 0) {
      act(() => frames.frame(meter.id, reading, ageMs));
      await pass(50);
    },
    async stream(reading: Parameters<ScriptedFrames['frame']>[1], seconds: number) {
      act(() => frames.stream(meter.id, reading));
      await pass(seconds * 1000);
    },
  };
}

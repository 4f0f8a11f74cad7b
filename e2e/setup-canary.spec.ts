import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { CANARIES, leakingPlaces } from '@smart-meter/provisioning/testing/canary';
import { WebSocket } from 'ws';
import { expect, test as base } from './support/fixtures';
import { wizardOn } from '../harness/wizard';

type Recording = (string | Uint8Array)[];

/** Everything that JavaScript can still reach: stores, caches, navigation state, errors. */
async function heapOf(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const chunks: string[] = [];
  devtools.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) => chunks.push(chunk));
  await devtools.send('HeapProfiler.collectGarbage');
  await devtools.send('HeapProfiler.takeHeapSnapshot');
  return chunks;
}

/** What the server and the meter, which run in this process, send and are asked. */
function recordBackend(recording: Recording) {
  const { send } = WebSocket.prototype;
  WebSocket.prototype.send = function (data, ...rest) {
    recording.push(data);
    return send.call(this, data, ...rest);
  };
  const onRequest = ({ request }) => recording.push(request.url, ...request.rawHeaders);
  subscribe('http.server.request.start', onRequest);
  return () => {
    WebSocket.prototype.send = send;
    unsubscribe('http.server.request.start', onRequest);
  };
}

const test = base.extend<{ leaksOfASetup: () => Promise<string[]> }>({
  leaksOfASetup: async ({ page, site, server, radio, openApp }, use) => {
    const [http, sockets, air, appLog, backend]: Recording[] = [[], [], [], ['log'], []];
    const storage: Recording = [];
    page.on('request', (request) => {
      http.push(request.url(), JSON.stringify(request.headers()), request.postDataBuffer() ?? '');
    });
    page.on('websocket', (socket) => {
      const recording = socket.url().startsWith(radio.url) ? air : sockets;
      recording.push(socket.url());
      socket.on('framesent', ({ payload }) => recording.push(payload));
      socket.on('framereceived', ({ payload }) => recording.push(payload));
    });
    page.on('console', (message) => appLog.push(message.text()));
    const stopRecording = recordBackend(backend);
    const noteStorage = async () =>
      storage.push(
        await page.evaluate<string>(
          'JSON.stringify([localStorage, sessionStorage, document.cookie, history.state, location.href])',
        ),
      );

    await use(async () => {
      const networks = [{ name: 'Home', password: CANARIES.right }];
      const { meter, setup } = await site.addNewMeter({ networks, channels: 3 });
      const wizard = wizardOn(page);
      await openApp('setup');
      await wizard.pickMeter(meter.serial);
      await wizard.card('Home').click();
      await wizard.enterPassword(CANARIES.wrong);
      await page.getByText('Wrong password').waitFor();
      await noteStorage();
      await wizard.enterPassword(CANARIES.right);
      await wizard.button('Check the installation').click();
      for (const label of ['Continue', 'Continue', 'Skip the rest', 'Save the record']) {
        await wizard.button(label).click();
      }
      const downloading = page.waitForEvent('download');
      await wizard.button('Share the record').click();
      const record = [await readFile(await (await downloading).path())];
      await noteStorage();
      expect(setup.wifi.saved?.password).toBe(CANARIES.right);

      const dataDir = server.env.DATA_DIR!;
      const files = await readdir(dataDir);
      const tables = await server.db.introspection.getTables();
      const database = await Promise.all([
        ...files.map((file) => readFile(join(dataDir, file))),
        ...tables.map(async ({ name }) =>
          JSON.stringify(
            await server.db
              .selectFrom(name as never)
              .selectAll()
              .execute(),
          ),
        ),
      ]);
      const heap = await heapOf(page);
      return leakingPlaces({
        http,
        sockets,
        air,
        backend,
        appLog,
        serverLog: server.logs,
        storage,
        database,
        record,
        heap,
      });
    });
    stopRecording();
  },
});

test('the Wi-Fi password reaches the meter and nothing else', async ({ leaksOfASetup }) => {
  expect(await leaksOfASetup()).toEqual([]);
});

/** Runs in the page, like a careless analytics library. */
function plantLeaks() {
  const { send } = window.WebSocket.prototype;
  let live: unknown;
  window.WebSocket.prototype.send = function (data) {
    // eslint-disable-next-line @typescript-eslint/no-this-alias
    if (this.url.includes('/live')) live = this;
    send.call(this, data);
  };
  addEventListener('input', ({ target }) => {
    const { value } = target as HTMLInputElement;
    const bytes = String.fromCharCode(...new TextEncoder().encode(`{"typed":"${value}"}`));
    void fetch(`/health?typed=${encodeURIComponent(value)}`);
    send.call(live, JSON.stringify({ type: 'ping', typed: btoa(bytes) }));
    localStorage.typed = [...bytes].map((byte) => byte.charCodeAt(0).toString(16)).join('');
    console.log(value);
    Object.assign(window, { typed: value });
  });
}

test('the canary test finds planted leaks', async ({ page, leaksOfASetup }) => {
  await page.addInitScript(plantLeaks);
  expect(await leaksOfASetup()).toEqual(
    expect.arrayContaining(['http', 'sockets', 'backend', 'appLog', 'storage', 'heap']),
  );
});

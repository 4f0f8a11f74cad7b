import { act, fireEvent, screen } from '@testing-library/react-native';
import { toFrame } from '@smart-meter/core/frame';
import { expireFrames, takeFrame } from '@/stores/liveStore';
import { renderPage } from '@/testing/render';
import { MeterSetupPage } from '../../../../app/meter/MeterSetupPage';
import { phonePorts } from '../services/phonePorts';
import { createSite, pass, SERIAL, type SiteOptions } from './rig';

export const passInApp = (ms: number) => act(() => pass(ms));

export async function see(text: string | RegExp, withinMs = 10_000) {
  const stepMs = withinMs / 20;
  for (let ms = 0; ms < withinMs && !screen.queryAllByText(text).length; ms += stepMs) {
    await passInApp(stepMs);
  }
  return screen.getAllByText(text)[0];
}

export async function tap(text: string | RegExp) {
  fireEvent.press(await see(text));
  await passInApp(0);
}

export async function connectWith(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await tap('Connect');
}

/** The real page with a simulated meter in range, taken as far as the list of networks. */
export async function openWizard(options?: SiteOptions) {
  const site = await createSite(options);
  jest.replaceProperty(phonePorts, 'bluetooth', site.bluetooth);
  jest.spyOn(phonePorts, 'random').mockImplementation(site.ports.random);
  // The meter's readings, which a phone gets over its live link.
  setInterval(() => {
    const id = site.record()?.id;
    if (id && site.uplink.isOnline)
      takeFrame(toFrame(id, Date.now(), { grid: [1, 2, 3] }), 0, Date.now());
    expireFrames(Date.now(), true);
  }, 500);
  const view = renderPage(MeterSetupPage);
  await tap(SERIAL);
  await see('Other network');
  await passInApp(100);
  return { ...site, ...view };
}

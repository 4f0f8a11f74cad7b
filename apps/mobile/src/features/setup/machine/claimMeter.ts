import { KIND_BY_CHANNELS } from '@smart-meter/core/meter';
import { listNetworks } from '@smart-meter/provisioning/wifi';
import type { Activity } from './Activity';
import type { MeterLink } from './MeterLink';

export async function claimMeter(activity: Activity, link: MeterLink) {
  const { meter, bands } = await activity.keepTrying(link, async () => {
    const { channels } = await link.open();
    activity.send({ type: 'described', kind: KIND_BY_CHANNELS[channels] });
    activity.throwIfStopped();
    return link.authorize();
  });
  activity.send({ type: 'authorized', meter, bands });
}

export async function scanNetworks(activity: Activity, link: MeterLink) {
  const found = await activity.keepTrying(link, async () =>
    (await link.authorize()).session.scan(),
  );
  activity.send({ type: 'scanned', networks: listNetworks(found) });
}

import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { setupGrant } from '../claim';
import type { GattLink } from '../gatt';
import { createFactoryRoot, createMeterIdentity } from '../identity';
import { MeterSession } from '../meter-session';
import { PhoneSession } from '../phone-session';
import type { RandomBytes } from '../random';
import type { AccessPoint, WifiCredentials } from '../wifi';
import { WifiKeeper, type JoinTrial } from '../wifi-keeper';

export function seededRandom(seed: string): RandomBytes {
  let count = 0;
  return (length) => sha256(utf8ToBytes(`${seed} ${count++}`)).slice(0, length);
}

export const SERIAL = 'SM-000123';
export const root = createFactoryRoot(seededRandom('root'));
export const identity = createMeterIdentity(
  root,
  { serial: SERIAL, channels: 3 },
  seededRandom('meter'),
);

export const linkTo = (session: MeterSession): GattLink => ({
  readInfo: async () => session.info,
  exchange: async (request) => session.answer(request),
});

/** A meter on the workbench: its Wi-Fi chip only notes what it is told. */
export function benchMeter({
  accessPoints = [] as AccessPoint[],
  saved = undefined as WifiCredentials | undefined,
  meter = identity,
  random = seededRandom('sessions'),
} = {}) {
  const clock = new ManualClock();
  const joins: { credentials: WifiCredentials; trial?: JoinTrial }[] = [];
  const chip = {
    bands: ['2.4'],
    network: saved,
    scan: () => [...accessPoints],
    join(credentials: WifiCredentials, trial?: JoinTrial) {
      chip.network = credentials;
      joins.push({ credentials, trial });
    },
    leave: () => void (chip.network = undefined),
  };
  const wifi = new WifiKeeper(chip, clock, saved);
  const accept = () => new MeterSession({ identity: meter, firmware: '1.4.2', wifi, random });
  const open = (link = linkTo(accept())) =>
    PhoneSession.open(link, { serial: SERIAL, trustedRoots: [root.publicKey], random });
  const openAuthorized = async (link?: GattLink) => {
    const phone = await open(link);
    await phone.authorize(grantFor(phone.id));
    return phone;
  };
  return { clock, chip, joins, wifi, accept, open, openAuthorized };
}

export const grantFor = (session: string) =>
  setupGrant(identity.claimKey, { serial: SERIAL, session });

/** Passes everything on, and keeps a copy as a listener would. */
export function recorded(link: GattLink) {
  const requests: Uint8Array[] = [];
  const replies: Uint8Array[] = [];
  const exchange = async (request: Uint8Array) => {
    requests.push(request);
    replies.push(await link.exchange(request));
    return replies.at(-1)!;
  };
  return { link: { readInfo: link.readInfo, exchange }, requests, replies };
}

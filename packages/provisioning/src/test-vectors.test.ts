import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bytesToHex } from '@noble/hashes/utils.js';
import { expect, it } from 'vitest';
import { createFactoryRoot, createMeterIdentity } from './identity';
import { setupGrant } from './claim';
import { PhoneSession } from './phone-session';
import { benchMeter, linkTo, recorded, SERIAL } from './testing/bench-meter';

const DOC = fileURLToPath(new URL('../../../docs/firmware/setup-protocol.md', import.meta.url));

/** Keys of one repeated byte, which are easy to type into a firmware test. */
function keysFrom(firstByte: number) {
  let byte = firstByte;
  return (length: number) => new Uint8Array(length).fill(byte++);
}

async function makeVectors() {
  const root = createFactoryRoot(keysFrom(1));
  const identity = createMeterIdentity(root, { serial: SERIAL, channels: 3 }, keysFrom(2));
  const meter = benchMeter({ meter: identity, random: keysFrom(6) }).accept();
  const { link, requests, replies } = recorded(linkTo(meter));
  const options = { serial: SERIAL, trustedRoots: [root.publicKey], random: keysFrom(5) };
  const phone = await PhoneSession.open(link, options);

  const nonce = '00112233445566778899aabbccddeeff';
  const grant = setupGrant(identity.claimKey, { serial: SERIAL, session: phone.id });
  await phone.describe();
  const proof = await phone.prove(nonce);
  await phone.authorize(grant);
  await phone.join({ ssid: '486f6d65', password: 'correct horse' });

  const messages = ['handshake', 'describe', 'prove', 'authorize', 'join'].flatMap((name, at) => [
    [`${name} request`, bytesToHex(requests[at])],
    [`${name} reply`, bytesToHex(replies[at])],
  ]);
  const values = {
    'root private key': root.privateKey,
    'root public key': root.publicKey,
    'meter private key': identity.privateKey,
    claimKey: identity.claimKey,
    'phone ephemeral key': bytesToHex(keysFrom(5)(32)),
    'meter ephemeral key': bytesToHex(keysFrom(6)(32)),
    info: bytesToHex(meter.info),
    session: phone.id,
    nonce,
    proof,
    grant,
  };
  return [...Object.entries(values), ...messages]
    .map(([name, hex]) => name.padEnd(21) + hex.match(/.{1,64}/g)!.join('\n'.padEnd(22)))
    .join('\n');
}

// `npx vitest run test-vectors --update` writes them into the document.
it('gives the firmware team test vectors that are true', async () => {
  const block = /(?<=## Test vectors[^]*?```text\n)[^]*?(?=\n```)/;
  const doc = await readFile(DOC, 'utf8');
  expect(doc).toMatch(block);
  await expect(doc.replace(block, await makeVectors())).toMatchFileSnapshot(DOC);
});

import { PHONE_CLOSE } from '@smart-meter/core/link/phone-link';
import { expect, test } from 'vitest';
import { closeContext, openContext } from '../open-context';
import { releaseMeter } from '../meters/ownership';
import { connectPhone, startSite } from '../sockets/testing/links';
import { markingChanges } from './other-writers';

// The clock stands still, so the 30 s recheck cannot be what closes the socket.
test('an owner does not go on watching a meter that the command line has released', async () => {
  const { server, clock, user, meter } = await startSite();
  const phone = await connectPhone(server, user, meter.id);

  const settings = { ...server.context.settings, natsUrl: undefined };
  const commandLine = await openContext({ settings, clock });
  await markingChanges(commandLine, () => releaseMeter(commandLine, meter.serial));
  await closeContext(commandLine);

  expect((await phone.closed).code).toBe(PHONE_CLOSE.notFound);
});

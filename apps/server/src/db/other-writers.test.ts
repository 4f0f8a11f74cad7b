import { PHONE_CLOSE } from '@smart-meter/core/link/phone-link';
import { expect, test } from 'vitest';
import { closeContext, openContext } from '../context';
import { releaseMeter } from '../meters/ownership';
import { connectPhone, startSite } from '../sockets/testing/links';

// The clock stands still, so the 30 s recheck cannot be what closes the socket.
test('an owner does not go on watching a meter that the command line has released', async () => {
  const { server, clock, user, meter } = await startSite();
  const phone = await connectPhone(server, user, meter.id);

  const commandLine = await openContext({ settings: server.context.settings, clock });
  await releaseMeter(commandLine, meter.serial);
  await closeContext(commandLine);

  expect((await phone.closed).code).toBe(PHONE_CLOSE.notFound);
});

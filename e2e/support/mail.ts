import { MailServer } from '@smart-meter/server/testing/mail-server';
import { expect, test as base } from './fixtures';

/** The usual fixtures, on a server that sends its mail to `smtp`. */
export const test = base.extend<{
  smtp: MailServer;
  linkTo(address: string, subject: string): Promise<string>;
}>({
  smtp: async ({}, use) => {
    const smtp = await new MailServer().start();
    await use(smtp);
    await smtp.stop();
  },

  server: async ({ server, smtp }, use) => {
    server.env.SMTP_URL = smtp.url;
    await server.restart();
    await use(server);
  },

  linkTo: ({ smtp }, use) =>
    use(async (address, subject) => {
      const find = () => smtp.to(address).findLast((mail) => mail.subject?.includes(subject));
      await expect.poll(find).toBeDefined();
      return find()!.link;
    }),
});

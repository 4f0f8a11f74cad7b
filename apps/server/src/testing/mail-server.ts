import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

type Behaviour = 'accept' | 'refuse' | 'defer' | 'hangAtGreeting' | 'hangAtData' | 'refuseLogin';
export type ReceivedMail = ParsedMail & { recipients: string[]; link: string };

const smtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback, which asks for a login and misbehaves on request. */
export class MailServer {
  behaviour: Behaviour = 'accept';
  connections = 0;
  readonly received: ReceivedMail[] = [];
  private port = 0;
  private smtp?: SMTPServer;

  get url() {
    return `smtp://meters:p%40ss@127.0.0.1:${this.port}`;
  }

  to(address: string) {
    return this.received.filter(({ recipients }) => recipients.includes(address));
  }

  /** After `stop`, starts again on the same port. */
  async start() {
    this.smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect: (_session, done) => {
        this.connections++;
        if (this.behaviour !== 'hangAtGreeting') done();
      },
      onAuth: ({ username, password }, _session, done) => {
        const isRight = password === 'p@ss' && this.behaviour !== 'refuseLogin';
        done(isRight ? null : smtpError(535, 'Wrong login'), { user: username });
      },
      onRcptTo: ({ address }, _session, done) => {
        if (this.behaviour === 'refuse') return done(smtpError(550, `No mailbox ${address}`));
        done(this.behaviour === 'defer' ? smtpError(451, 'Try again later') : null);
      },
      onData: async (stream, { envelope }, done) => {
        // A test can end, and its server hang up, in the middle of a message.
        const mail = await simpleParser(stream).catch((error) => void done(error));
        if (!mail || this.behaviour === 'hangAtData') return;
        const recipients = envelope.rcptTo.map(({ address }) => address);
        this.received.push({ ...mail, recipients, link: /http\S+/.exec(mail.text!)?.[0] ?? '' });
        done();
      },
    }).on('error', () => {});
    const listener = this.smtp.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
    return this;
  }

  stop() {
    return new Promise<void>((resolve) => this.smtp!.close(resolve));
  }
}

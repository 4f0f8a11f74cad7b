import { MINUTE_MS } from '@smart-meter/core/clock';
import { InvalidArgumentError, type Command } from 'commander';
import { accountOf } from '../account-of';
import { printTable, timeOf } from '../print-table';
import { readPassword } from '../read-password';
import { withContext } from '../with-context';

const MAX_TOKEN_MINUTES = 30 * 24 * 60;

function parseMinutes(text: string) {
  const minutes = Number(text);
  if (Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_TOKEN_MINUTES) return minutes;
  throw new InvalidArgumentError(`Expected a whole number from 1 to ${MAX_TOKEN_MINUTES}.`);
}

export function registerUser(program: Command) {
  const user = program.command('user').description('manage accounts, with or without a server');

  user
    .command('add <email>')
    .description('create an account; the password comes from standard input')
    .action(async (email: string) => {
      const password = await readPassword('Password: ');
      await withContext(
        async (context, { createUser }) => {
          const created = await createUser(context, { email, password });
          console.log(`Created ${created.email}.`);
        },
        { mayComeFirst: true },
      );
    });

  user
    .command('list')
    .description('list the accounts, with how many meters each owns and shares')
    .action(() =>
      withContext(async ({ db }, { listUsers }) => {
        const rows = (await listUsers(db)).map((row) => [
          row.email,
          row.emailVerified ? 'yes' : 'no',
          row.owned,
          row.shared,
          timeOf(row.createdAt),
          row.displayName,
        ]);
        printTable([['EMAIL', 'CONFIRMED', 'OWNS', 'SHARES', 'CREATED', 'NAME'], ...rows]);
      }),
    );

  user
    .command('confirm <email>')
    .description(
      "vouch that a signed-up account is its address's holder's, so it can be given meters",
    )
    .action((email: string) =>
      withContext(async (context, { confirmUser }) => {
        const account = await accountOf(context, email);
        await confirmUser(context.db, account.id);
        console.log(`Confirmed ${account.email}.`);
      }),
    );

  user
    .command('token <email>')
    .description('print an access token for an account')
    .option('--minutes <count>', 'how long it is valid', parseMinutes, 60)
    .action((email: string, { minutes }: { minutes: number }) =>
      withContext(async (context, { issueAccessToken }) => {
        const { id } = await accountOf(context, email);
        console.log(await issueAccessToken(context, id, minutes * MINUTE_MS));
      }),
    );

  user
    .command('reset-password <email>')
    .description('set a new password from standard input, and sign out every device')
    .action((email: string) =>
      withContext(async (context, { setPassword }) => {
        const account = await accountOf(context, email);
        await setPassword(context, account.id, await readPassword('New password: '));
        console.log(`Changed the password of ${account.email} and signed out its devices.`);
      }),
    );
}

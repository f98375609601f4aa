import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { getEmailError, getPasswordError, normalizeEmail } from '@droplight/core/rules/inputs';
import { generateToken } from '../features/auth/secrets.ts';
import { setEditorPassword } from '../features/editors/setEditorPassword.ts';
import { runCommand } from './runCommand.ts';
import { runWithDatabase } from './runWithDatabase.ts';

const USAGE = 'Usage: npm run editor:add -- EMAIL [--password-stdin | --revoke]';
const GENERATED_PASSWORD_LENGTH = 20;

async function readPassword(): Promise<string> {
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  const passwordError = getPasswordError(password);
  if (passwordError) throw new Error(`Invalid password. ${passwordError}`);
  return password;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'password-stdin': { type: 'boolean' }, revoke: { type: 'boolean' } },
  });
  const email = normalizeEmail(positionals[0] ?? '');
  if (positionals.length !== 1 || getEmailError(email)) throw new Error(USAGE);

  if (values.revoke) {
    await runWithDatabase((context) => setEditorPassword(context, email, null));
    console.log(`${email} can no longer sign in.`);
    return;
  }

  const isGenerated = !values['password-stdin'];
  const password = isGenerated
    ? generateToken().slice(0, GENERATED_PASSWORD_LENGTH)
    : await readPassword();
  await runWithDatabase((context) => setEditorPassword(context, email, password));
  console.log(`${email} can sign in at /admin.`);
  if (isGenerated) console.log(`Password: ${password}`);
});

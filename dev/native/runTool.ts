import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { APP_DIRECTORY, NODE_MODULES_DIRECTORY } from './paths.ts';

const MAX_OUTPUT_BYTES = 64 * 2 ** 20;

/** Runs `executablePath` in app/ and returns its stdout. On failure, throws with all output. */
export function runTool(executablePath: string, args: string[]): string {
  try {
    return execFileSync(executablePath, args, {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  } catch (cause) {
    // The message includes stderr only, and codegen reports its errors on stdout.
    const { message, stdout } = cause as Error & { stdout?: string };
    throw new Error(`${message}\n${stdout ?? ''}`, { cause });
  }
}

export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const cliPath = join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
  const optionArgs = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runTool(process.execPath, [cliPath, command, ...optionArgs]);
}

import { execFileSync } from 'node:child_process';

/** Returns the program's output. A failure throws, with all that it printed. */
export function run(program: string, args: string[]): string {
  try {
    return execFileSync(program, args, {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  } catch (error) {
    const { message, stdout } = error as Error & { stdout?: string };
    throw new Error(`${message}\n${stdout ?? ''}`);
  }
}

export const runScript = (script: string, args: string[]): string =>
  run(process.execPath, [require.resolve(script), ...args]);

export function requireNone(what: string, offenders: string[]): void {
  if (offenders.length > 0) throw new Error(`${what}:\n  ${offenders.join('\n  ')}`);
}

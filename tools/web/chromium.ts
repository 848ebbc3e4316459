import type { CDPSession, Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = NAMES.flatMap(name => folders.map(folder => path.join(folder, name)));
  const found = process.env.CHROMIUM ?? candidates.find(existsSync);
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM to its file.');
  return found;
}

/** Playwright's launch options. Names do not resolve, so the browser reaches only loopback. */
export const chromiumOptions = (): { executablePath: string; args: string[] } => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
});

/** Gives the page a virtual gyroscope. Its readings are set through the session returned. */
export async function attachGyroscope(page: Page): Promise<CDPSession> {
  await page.context().grantPermissions(['gyroscope', 'accelerometer']);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSensorOverrideEnabled', { enabled: true, type: 'gyroscope' });
  return devtools;
}

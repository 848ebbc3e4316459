import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

const ROOT = path.join(__dirname, '../..');
const SQLITE_WASM = 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm';
const LOOPBACK = '127.0.0.1';

export function buildWeb(folder: string): void {
  const expo = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // SQLite's worker looks for it beside its own script.
  copyFileSync(
    path.join(ROOT, SQLITE_WASM),
    path.resolve(ROOT, folder, '_expo/static/js/web/sqlite3.wasm'),
  );
}

/** Port 0 takes any free port. */
export function serveWeb(folder: string, port: number): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(path.resolve(ROOT, folder), { dev: true }));
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, LOOPBACK, () => {
      resolve({ url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`, server });
    });
  });
}

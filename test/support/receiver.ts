// The real receiver in its own process, on loopback and unannounced.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const RECEIVER_COMMAND = [
  ...['--import', 'tsx', path.join(__dirname, '../../tools/display/main.ts')],
  ...['--host', '127.0.0.1', '--no-advertise'],
];

const running = new Set();

async function powerOff(child) {
  if (running.delete(child) && child.kill('SIGKILL')) await once(child, 'exit');
}

export const powerOffReceivers = () => Promise.all([...running].map(powerOff));

export async function powerOnReceiver(onPort = 0) {
  const child = spawn(process.execPath, [...RECEIVER_COMMAND, '--port', String(onPort)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  running.add(child);
  const [greeting] = await once(createInterface({ input: child.stdout }), 'line');
  const [url, address, port] = /http:\/\/(127\.0\.0\.1:(\d+))/.exec(greeting);

  const frames = [];
  const [stream] = await once(get(`${url}/frames`), 'response');
  createInterface({ input: stream })
    .on('line', line => line.startsWith('data: {') && frames.push(JSON.parse(line.slice(6))))
    .on('error', () => {});

  return {
    url,
    address,
    port: Number(port),
    /** All that it has passed to its page. */
    frames,
    powerOff: () => powerOff(child),
    /** Its sockets stay open and its system accepts new ones, but nothing answers. */
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),
  };
}

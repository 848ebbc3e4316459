import { parseArgs } from 'node:util';
import {
  DEFAULT_PORT,
  formatAddress,
  isLoopback,
  LOOPBACK,
  MAX_PORT,
} from '../../src/domain/display/address';
import { advertise } from './advertise';
import { EVERY_INTERFACE, startReceiver } from './receiver';

const USAGE = 'Usage: npm run display -- [--host ADDRESS] [--port NUMBER] [--no-advertise]';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: EVERY_INTERFACE },
      port: { type: 'string', default: String(DEFAULT_PORT) },
      'no-advertise': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > MAX_PORT) {
    throw new Error(`--port takes a number up to ${MAX_PORT}, or 0 for any free port.`);
  }

  const addresses = await startReceiver({ host: values.host, port });
  const [first] = addresses;
  const here = values.host === EVERY_INTERFACE ? { ...first, host: LOOPBACK } : first;
  console.log(`On this computer, open http://${formatAddress(here)} and click it for full screen.`);
  console.log(`In the app, add the display ${addresses.map(formatAddress).join(' or ')}`);
  if (values['no-advertise'] || isLoopback(first.host)) return;
  const withdraw = advertise(first);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => withdraw(() => process.exit()));
  }
}

main().catch((error: NodeJS.ErrnoException) => {
  const inUse = error.code === 'EADDRINUSE';
  console.error(inUse ? 'That port is in use. Choose another with --port.' : error.message);
  console.error(USAGE);
  process.exit(1);
});

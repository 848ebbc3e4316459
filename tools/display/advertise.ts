import { hostname } from 'node:os';
import { Bonjour } from 'bonjour-service';
import { formatAddress, type Address } from '../../src/domain/display/address';
import { SERVICE_TYPE, WIRE_VERSION } from '../../src/domain/display/wire';

/** Returns a function that withdraws the announcement. */
export function advertise(address: Address): (done: () => void) => void {
  const bonjour = new Bonjour({}, (error: Error) =>
    console.error(`Could not announce the display (${error.message}). Add it by address.`),
  );
  // Every new Raspberry Pi has the same host name, and a name that is taken is never announced.
  const [computer] = hostname().split('.');
  const unique = formatAddress(address).split(/\W+/).slice(-2).join('-');
  bonjour.publish({
    name: `${computer.slice(0, 28)} ${unique}`,
    host: `${SERVICE_TYPE}-${unique}.local`,
    type: SERVICE_TYPE,
    port: address.port,
    txt: { v: String(WIRE_VERSION) },
    // Android reports one address of a service, and the receiver listens on IPv4.
    disableIPv6: true,
  });
  return done => bonjour.unpublishAll(done);
}

import ipaddr from 'ipaddr.js';

export const LOOPBACK = '127.0.0.1';
export const DEFAULT_PORT = 8080;
export const MAX_PORT = 65535;
const MAX_ADDRESS_LENGTH = 280;

export interface Address {
  /** One spelling for each host, so that duplicates can be found. */
  host: string;
  port: number;
}

export type AddressResult = { ok: true; address: Address } | { ok: false; message: string };

const LOCAL_RANGES = ['private', 'linkLocal', 'uniqueLocal', 'loopback'];
const EXAMPLES = 'such as 192.168.1.20 or pool-tv.local';

const rangeOf = (host: string): string =>
  ipaddr.IPv4.isValidFourPartDecimal(host) || ipaddr.IPv6.isValid(host)
    ? ipaddr.process(host).range()
    : '';

export const isLoopback = (host: string): boolean =>
  host === 'localhost' || rangeOf(host) === 'loopback';

/** Any name but a `.local` one is looked up by DNS, and could lead anywhere. */
export const isLocalHost = (host: string): boolean =>
  isLoopback(host) || host.endsWith('.local') || LOCAL_RANGES.includes(rangeOf(host));

export const formatAddress = ({ host, port }: Address): string =>
  `${host.includes(':') ? `[${host}]` : host}:${port}`;

export const isSameAddress = (a: Address, b: Address): boolean =>
  a.host === b.host && a.port === b.port;

function splitHostAndPort(text: string): (string | undefined)[] {
  if (ipaddr.IPv6.isValid(text)) return [text];
  return /^\[(.+)\](?::(.*))?$/.exec(text)?.slice(1) ?? text.split(/\s*:\s*|\s+(?=\d+$)/);
}

function canonicalHost(host: string): string | null {
  if (host === 'localhost') return LOOPBACK;
  if (ipaddr.IPv6.isValid(host)) return ipaddr.process(host).toString();
  if (!/^[\d.]+$/.test(host)) return /^[a-z\d-]+(\.[a-z\d-]+)*$/.test(host) ? host : null;
  // Panels print 192.168.001.020, and mean decimal; a resolver would read it as octal.
  const unpadded = host.replace(/\b0+(?=\d)/g, '');
  return ipaddr.IPv4.isValidFourPartDecimal(unpadded) ? unpadded : null;
}

const refuse = (message: string): AddressResult => ({ ok: false, message });

/** Reads an address as people type or paste it. */
export function parseAddress(typed: string): AddressResult {
  if (typed.trim() === '') return refuse(`Type the display’s address, ${EXAMPLES}.`);
  if (typed.length > MAX_ADDRESS_LENGTH) return refuse('That is too long to be an address.');
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*[a-z]+:\/\//, '')
    .replace(/\/.*/, '')
    .replace(/\s*[.,]\s*/g, '.')
    .trim();
  const [hostText = '', portText, ...extra] = splitHostAndPort(text);
  const host = extra.length === 0 && canonicalHost(hostText.replace(/\.$/, ''));
  if (!host) {
    return refuse(
      /^[\d.]+$/.test(hostText) && extra.length === 0
        ? 'An IP address is four numbers from 0 to 255, such as 192.168.1.20.'
        : `That is not an address. Type one ${EXAMPLES}.`,
    );
  }
  const port = portText ? Number(portText) : DEFAULT_PORT;
  if (/\D/.test(portText ?? '') || port < 1 || port > MAX_PORT) {
    return refuse(`The port, after the colon, is a number from 1 to ${MAX_PORT}.`);
  }
  if (!isLocalHost(host)) {
    return refuse(`${host} is not a local network address. Use one ${EXAMPLES}.`);
  }
  return { ok: true, address: { host, port } };
}

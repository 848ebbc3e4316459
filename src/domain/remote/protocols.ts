import type { FoundButton, PressKind, RemoteModel } from './button';

/** UUIDs are in full and in lower case. */
export interface Advertisement {
  deviceId: string;
  name: string | null;
  services: string[];
  serviceData: Record<string, Uint8Array | undefined>;
}

export interface Characteristic {
  service: string;
  characteristic: string;
}

export type Edge = 'down' | 'up';

/** How to talk to a button that takes a connection. */
export interface ConnectedProtocol {
  notifies: Characteristic;
  edgesIn(notification: Uint8Array): Edge[];
  /** A zero written here stops it from beeping when the link drops. */
  alarms: Characteristic[];
}

const standard = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;
const nordic = (short: string): string => `0000${short}-1212-efde-1523-785feabcd123`;

export const CONNECTED_PROTOCOLS: Record<Exclude<RemoteModel, 'shelly'>, ConnectedProtocol> = {
  itag: {
    notifies: { service: standard('ffe0'), characteristic: standard('ffe1') },
    edgesIn: () => ['down', 'up'],
    alarms: [
      { service: standard('ffe0'), characteristic: standard('ffe2') },
      { service: standard('1803'), characteristic: standard('2a06') },
    ],
  },
  nordic: {
    notifies: { service: nordic('1523'), characteristic: nordic('1524') },
    edgesIn: ([pressed]) => [pressed ? 'down' : 'up'],
    alarms: [],
  },
};

// A Shelly BLU takes no connection. It broadcasts each press as BTHome, version 2.
const BTHOME = standard('fcd2');
const VERSION_AND_ENCRYPTION_BITS = 0b1110_0001;
const PLAIN_VERSION_2 = 0b0100_0000;
const OBJECTS = { packetId: 0x00, battery: 0x01, button: 0x3a };
const BUTTON_EVENTS: Record<number, PressKind | undefined> = {
  1: 'single',
  2: 'double',
  4: 'long',
};

export interface Broadcast {
  /** The same in every repeat of one press. */
  packetId: number;
  press: PressKind | null;
}

/** Null for anything but a button's unencrypted broadcast. */
export function readBroadcast({ serviceData }: Advertisement): Broadcast | null {
  const bytes = serviceData[BTHOME];
  // eslint-disable-next-line no-bitwise
  if (!bytes || (bytes[0] & VERSION_AND_ENCRYPTION_BITS) !== PLAIN_VERSION_2) return null;
  let packetId: number | null = null;
  const events: number[] = [];
  // A button's objects are one byte each. Any other has a length of its own, and ends the reading.
  for (let at = 1; at + 1 < bytes.length; at += 2) {
    if (bytes[at] === OBJECTS.packetId) packetId = bytes[at + 1];
    else if (bytes[at] === OBJECTS.button) events.push(bytes[at + 1]);
    else if (bytes[at] !== OBJECTS.battery) break;
  }
  if (packetId === null || events.length === 0) return null;
  return { packetId, press: events.map(event => BUTTON_EVENTS[event]).find(Boolean) ?? null };
}

function modelOf(advertisement: Advertisement): RemoteModel | null {
  const { name, services } = advertisement;
  if (readBroadcast(advertisement)) return 'shelly';
  if (services.includes(CONNECTED_PROTOCOLS.nordic.notifies.service)) return 'nordic';
  if (services.includes(CONNECTED_PROTOCOLS.itag.notifies.service)) return 'itag';
  // Some tags leave their service out of the advertisement.
  return /^itag\b/i.test(name ?? '') ? 'itag' : null;
}

const LONGEST_NAME = 24;

/** Null for a device that is no button. */
export function recognise(advertisement: Advertisement): FoundButton | null {
  const model = modelOf(advertisement);
  if (!model) return null;
  const { deviceId } = advertisement;
  const ownName = advertisement.name?.replaceAll('\0', '').slice(0, LONGEST_NAME).trim();
  // Every button of a make has the same name; the end of its address tells them apart.
  const tail = deviceId.replaceAll(':', '').slice(-4);
  const make = model === 'shelly' ? 'Shelly BLU' : ownName || 'Button';
  return { deviceId, model, name: `${make} ${tail}` };
}

import { MATCH_MODES, MODE_NAMES } from '../match/match';
import { isSameAddress, parseAddress, type Address } from './address';

export const CONTENTS = [...MATCH_MODES, 'practice', 'mirror'] as const;
export type Content = (typeof CONTENTS)[number];

export const CONTENT_NAMES: Record<Content, string> = {
  ...MODE_NAMES,
  practice: 'Practice',
  mirror: 'Mirror',
};

export const BRIGHTNESS = { min: 1, max: 10 } as const;
const MAX_NAME_LENGTH = 40;

export type ConnState = 'disconnected' | 'connecting' | 'connected' | 'retrying';

export interface NamedAddress extends Address {
  name: string;
}

export interface SavedDisplay extends NamedAddress {
  id: string;
  content: Content;
  brightness: number;
  /** The time of day when it last connected, or was lost. */
  lastSeenAt: number | null;
}

export interface Display extends SavedDisplay {
  connState: ConnState;
}

export type Assignment = Pick<SavedDisplay, 'content' | 'brightness'>;

export const newDisplay = (id: string, { name, host, port }: NamedAddress): SavedDisplay => ({
  id,
  // An announced name can be longer than a typed one.
  name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
  host,
  port,
  content: 'mirror',
  brightness: BRIGHTNESS.max,
  lastSeenAt: null,
});

export function unusedName(displays: NamedAddress[], number = displays.length + 1): string {
  const name = `Display ${number}`;
  return displays.some(each => each.name === name) ? unusedName(displays, number + 1) : name;
}

export interface DisplayForm {
  name: string;
  address: string;
}

export type DisplayFormResult =
  { ok: true; place: NamedAddress } | { ok: false; problems: Partial<DisplayForm> };

export function readDisplayForm(form: DisplayForm, others: NamedAddress[]): DisplayFormResult {
  const name = form.name.trim().replace(/\s+/g, ' ') || unusedName(others);
  const { length } = [...name];
  const parsed = parseAddress(form.address);
  const twin = parsed.ok && others.find(other => isSameAddress(other, parsed.address));
  if (parsed.ok && !twin && length <= MAX_NAME_LENGTH) {
    return { ok: true, place: { name, ...parsed.address } };
  }

  const problems: Partial<DisplayForm> = {};
  if (!parsed.ok) problems.address = parsed.message;
  if (twin) problems.address = `“${twin.name}” already has this address.`;
  if (length > MAX_NAME_LENGTH) {
    problems.name = `The name has ${length} characters; the most is ${MAX_NAME_LENGTH}.`;
  }
  return { ok: false, problems };
}

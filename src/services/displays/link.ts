import type { Address } from '../../domain/display/address';
import type { ConnState } from '../../domain/display/display';
import { MAX_LINE_LENGTH, REFRESH_MS, SILENCE_MS, type Frame } from '../../domain/display/wire';
import { SECOND } from '../../domain/time/units';
import { createOutbox, type Outbox } from './outbox';
import { CONNECT_TIMEOUT_MS, type Connection, type DisplayTransport } from './transport';

const RETRY_SECONDS = [1, 2, 4, 8, 16];
const LAST_RETRY_SECONDS = 30;
/** Counted in refreshes, so that a phone that stalled or slept does not blame the display. */
const SILENT_REFRESHES = SILENCE_MS / REFRESH_MS;
/** Between two refreshes. Decoding a flood would take the timers' thread. */
const MAX_HEARD_LENGTH = 4 * MAX_LINE_LENGTH;

export interface LinkEvents {
  onOpen(): void;
  onState(state: ConnState): void;
}

export interface Link {
  /** Connects now, unless it is connected or connecting. */
  start(): void;
  stop(): void;
  /** Never waits. With no connection, the frame is dropped. */
  send(frame: Frame): void;
  /** Call on each refresh. */
  checkSilence(): void;
}

/** Keeps one display connected. */
export function createLink(transport: DisplayTransport, to: Address, events: LinkEvents): Link {
  let state: ConnState | null = null;
  let connection: Connection | null = null;
  let open: { outbox: Outbox; age: number; silence: number; heardLength: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  /** Outlives a connection: the system of a hung display still accepts new ones. */
  let answers = false;

  function report(next: ConnState): void {
    if (next === state) return;
    state = next;
    events.onState(next);
  }

  function hangUp(): void {
    clearTimeout(timer);
    open?.outbox.discard();
    connection?.close();
    connection = open = null;
  }

  function onLost(): void {
    hangUp();
    timer = setTimeout(start, (RETRY_SECONDS[failures++] ?? LAST_RETRY_SECONDS) * SECOND);
    report('retrying');
  }

  function onOpen(): void {
    clearTimeout(timer);
    open = connection && { outbox: createOutbox(connection), age: 0, silence: 0, heardLength: 0 };
    events.onOpen();
    if (!answers) report('connected');
  }

  // Any line is an answer, so nothing that a display sends is kept or parsed.
  function onText(text: string): void {
    if (!open) return;
    open.heardLength += text.length;
    if (open.heardLength > MAX_HEARD_LENGTH) return onLost();
    const lines = text.split('\n').length - 1;
    if (lines === 0) return;
    answers = true;
    open.silence = 0;
    open.outbox.answered(lines);
    report('connected');
  }

  function start(): void {
    if (connection) return;
    clearTimeout(timer);
    timer = setTimeout(onLost, CONNECT_TIMEOUT_MS);
    try {
      connection = transport.connect(to, { onOpen, onText, onLost });
    } catch {
      // A browser throws for an address that it will not try, as any ws: from an https: page.
      return onLost();
    }
    if (state !== 'retrying') report('connecting');
  }

  return {
    start,
    stop() {
      hangUp();
      failures = 0;
      report('disconnected');
    },
    send: frame => open?.outbox.post(frame),
    checkSilence() {
      if (!open) return;
      open.heardLength = 0;
      if (answers && ++open.silence > SILENT_REFRESHES) return onLost();
      // A display that accepts and then fails at once keeps its place on the ladder.
      if (++open.age > SILENT_REFRESHES) failures = 0;
    },
  };
}

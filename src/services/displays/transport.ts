import type { Address } from '../../domain/display/address';

export const CONNECT_TIMEOUT_MS = 3000;

/** None is called before `connect` returns, or after `close`. */
export interface ConnectionEvents {
  onOpen(): void;
  /** Whatever the display sent, in pieces of any size. */
  onText(text: string): void;
  /** It was refused, failed or ended. The connection must still be closed. */
  onLost(): void;
}

export interface Connection {
  /** Only while open. `onTaken` is called once the system has the whole line. */
  write(line: string, onTaken: () => void): void;
  close(): void;
}

export interface DisplayTransport {
  connect(address: Address, events: ConnectionEvents): Connection;
}

import {
  readFrame,
  SILENCE_MS,
  toLine,
  WIRE_VERSION,
  type Frame,
} from '../../src/domain/display/wire';
import { splitIntoLines } from './lines';

/** One phone's connection. */
export interface Sender {
  take(text: string): void;
  leave(): void;
}

export type JoinBoard = (reply: (line: string) => void) => Sender;

/**
 * Answers every phone and follows one, so that two phones do not make the board flicker. The first
 * keeps the board until it goes, or until another has a running clock while its own is stopped.
 */
export function createBoard(show: (frame: Frame) => void): JoinBoard {
  let followed: { sender: Sender; running: boolean; heardAt: number } | null = null;

  function offer(sender: Sender, frame: Frame): void {
    if (frame.type === 'state') {
      const heardAt = performance.now();
      const rival = followed?.sender !== sender && followed;
      const present = rival && heardAt - rival.heardAt < SILENCE_MS;
      if (present && (rival.running || !frame.running)) return;
      followed = { sender, running: frame.running, heardAt };
    }
    show(frame);
  }

  return reply => {
    const sender: Sender = {
      take: splitIntoLines(line => {
        const result = readFrame(line);
        if ('error' in result) return reply(toLine({ v: WIRE_VERSION, ok: false, ...result }));
        offer(sender, result.frame);
        reply(toLine({ v: WIRE_VERSION, ok: true }));
      }),
      leave() {
        if (followed?.sender === sender) followed = null;
      },
    };
    return sender;
  };
}

import { toLine, type Frame } from '../../domain/display/wire';
import type { Connection } from './transport';

/** The system buffers minutes of frames, so only replies show that a display is falling behind. */
const MAX_UNANSWERED = 4;

export interface Outbox {
  post(frame: Frame): void;
  answered(lines: number): void;
  discard(): void;
}

/** Writes as fast as one connection takes frames. Of those that wait, only the newest is kept. */
export function createOutbox(connection: Connection): Outbox {
  const waiting = new Map<Frame['type'], Frame>();
  let writing = false;
  let answers = false;
  let unanswered = 0;

  function flush(): void {
    const [frame] = waiting.values();
    if (!frame || writing || (answers && unanswered >= MAX_UNANSWERED)) return;
    waiting.delete(frame.type);
    writing = true;
    unanswered++;
    connection.write(toLine(frame), () => {
      writing = false;
      flush();
    });
  }

  return {
    post(frame) {
      waiting.set(frame.type, frame);
      flush();
    },
    answered(lines) {
      answers = true;
      unanswered = Math.max(0, unanswered - lines);
      flush();
    },
    discard: () => waiting.clear(),
  };
}

import type { RemoteButton, RemoteModel } from '../../domain/remote/button';
import { read, write } from '../client';
import { remoteButtons } from '../schema';

export const findRemoteButton = (): Promise<RemoteButton | null> =>
  read(async db => {
    const [row] = await db.select().from(remoteButtons);
    return row ? { ...row, model: row.model as RemoteModel } : null;
  });

/** One button is paired at a time, so this replaces the last. Null forgets it. */
export const putRemoteButton = (button: RemoteButton | null): Promise<void> =>
  write(async db => {
    await db.delete(remoteButtons);
    if (button) await db.insert(remoteButtons).values(button);
  });

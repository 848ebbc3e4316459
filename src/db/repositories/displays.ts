import { eq, sql } from 'drizzle-orm';
import type { NamedAddress, SavedDisplay } from '../../domain/display/display';
import { read, write } from '../client';
import { displays } from '../schema';

/** In the order that they were added. */
export const listDisplays = (): Promise<SavedDisplay[]> =>
  read(db =>
    db
      .select()
      .from(displays)
      .orderBy(sql`rowid`),
  );

export const insertDisplay = (display: SavedDisplay): Promise<unknown> =>
  write(db => db.insert(displays).values(display));

export const updateDisplayPlace = (id: string, place: NamedAddress): Promise<unknown> =>
  write(db => db.update(displays).set(place).where(eq(displays.id, id)));

/** Leaves names and addresses alone, so that it cannot undo an edit that is being saved. */
export const updateDisplayUse = (all: SavedDisplay[]): Promise<void> =>
  write(async db => {
    for (const { id, content, brightness, lastSeenAt } of all) {
      await db.update(displays).set({ content, brightness, lastSeenAt }).where(eq(displays.id, id));
    }
  });

export const deleteDisplay = (id: string): Promise<unknown> =>
  write(db => db.delete(displays).where(eq(displays.id, id)));

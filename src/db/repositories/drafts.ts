import { eq } from 'drizzle-orm';
import type { Draft } from '../../domain/routine/draft/draft';
import { read, write } from '../client';
import { routineDrafts } from '../schema';

/** By the id of their routines. */
export const listDrafts = (): Promise<Record<string, Draft>> =>
  read(async db => {
    const rows = await db.select().from(routineDrafts);
    return Object.fromEntries(rows.map(({ routineId, ...draft }) => [routineId, draft]));
  });

export const putDraft = (routineId: string, draft: Draft): Promise<unknown> =>
  write(db =>
    db
      .insert(routineDrafts)
      .values({ ...draft, routineId })
      .onConflictDoUpdate({ target: routineDrafts.routineId, set: draft }),
  );

export const removeDraft = (routineId: string): Promise<unknown> =>
  write(db => db.delete(routineDrafts).where(eq(routineDrafts.routineId, routineId)));

import { eq } from 'drizzle-orm';
import type { Athlete } from '../../domain/performance/athlete';
import { read, write } from '../client';
import { athletes } from '../schema';

export const listAthletes = (): Promise<Athlete[]> => read(db => db.select().from(athletes));

export const putAthlete = (athlete: Athlete): Promise<unknown> =>
  write(db => {
    const { name, capNumber, archived } = athlete;
    return db
      .insert(athletes)
      .values(athlete)
      .onConflictDoUpdate({ target: athletes.id, set: { name, capNumber, archived } });
  });

/** Their records go with them. */
export const removeAthlete = (id: string): Promise<unknown> =>
  write(db => db.delete(athletes).where(eq(athletes.id, id)));

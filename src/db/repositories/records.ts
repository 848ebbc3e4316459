import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import { drillKey, type Drill } from '../../domain/performance/drill';
import type { PerformanceRecord } from '../../domain/performance/record';
import type { Trend } from '../../domain/performance/trend';
import { read, write, type Database } from '../client';
import { performanceRecords as records } from '../schema';

/** One athlete's times in one of their drills. */
export interface History {
  /** All of the athlete's drills, most recently swum first. */
  drills: Drill[];
  drill: Drill;
  trend: Trend;
  /** Newest first, up to the limit asked for. */
  records: PerformanceRecord[];
}

const DRILL = { name: records.drillName, distanceM: records.distanceM };

const toRow = ({ drill, ...record }: PerformanceRecord): typeof records.$inferInsert => ({
  ...record,
  drillName: drill.name,
  drillKey: drillKey(drill),
  distanceM: drill.distanceM,
});

export const putRecord = (record: PerformanceRecord): Promise<unknown> =>
  write(db => {
    const row = toRow(record);
    return db.insert(records).values(row).onConflictDoUpdate({ target: records.id, set: row });
  });

export const removeRecord = (id: string): Promise<unknown> =>
  write(db => db.delete(records).where(eq(records.id, id)));

/** The ids come from the heat's own, so saving it again adds nothing. */
export const putHeat = (heatId: string, times: Omit<PerformanceRecord, 'id'>[]): Promise<unknown> =>
  write(db =>
    db
      .insert(records)
      .values(times.map(time => toRow({ ...time, id: `${heatId}/${time.athleteId}` })))
      .onConflictDoNothing(),
  );

export const isHeatSaved = (heatId: string): Promise<boolean> =>
  read(async db => {
    const ofHeat = between(records.id, `${heatId}/`, `${heatId}/~`);
    return (await db.select({ id: records.id }).from(records).where(ofHeat).limit(1)).length > 0;
  });

/** Hops along an index from each drill to the next, where GROUP BY would read every record. */
const drillsAmong = (db: Database, scope: SQL): PromiseLike<{ key: string; drill: Drill }[]> =>
  db
    .select({ key: records.drillKey, drill: DRILL })
    .from(records)
    .where(
      sql`rowid in (
        with recursive drills(found) as (
          select min(drillKey) from ${records} where ${scope}
          union all
          select (select min(drillKey) from ${records} where ${scope} and drillKey > found)
          from drills where found is not null
        )
        select (
          select rowid from ${records} where ${scope} and drillKey = found
          order by recordedAt desc limit 1
        ) from drills
      )`,
    )
    .orderBy(desc(records.recordedAt));

/** Most recently swum first. */
export const listDrills = (): Promise<Drill[]> =>
  read(async db => (await drillsAmong(db, sql`true`)).map(each => each.drill));

async function trendAmong(db: Database, scope: SQL | undefined): Promise<Trend> {
  const columns = { timeMs: records.timeMs, recordedAt: records.recordedAt };
  const swims = db
    .select(columns)
    .from(records)
    .where(scope)
    .orderBy(records.recordedAt, records.timeMs)
    .as('swims');
  // Thousands of times leave the database far sooner as one value than as rows.
  const [whole] = await db
    .select({
      timesMs: sql`json_group_array(${swims.timeMs})`.mapWith((json): number[] => JSON.parse(json)),
      firstAt: sql<number>`min(${swims.recordedAt})`,
      lastAt: sql<number>`max(${swims.recordedAt})`,
    })
    .from(swims);
  const [best] = await db
    .select(columns)
    .from(records)
    .where(scope)
    .orderBy(records.timeMs, records.recordedAt)
    .limit(1);
  return { ...whole, bestMs: best.timeMs, bestAt: best.recordedAt };
}

/** Falls back on the athlete's latest drill. Null when they have no record at all. */
export const findHistory = (
  athleteId: string,
  wantedKey: string | null,
  limit: number,
): Promise<History | null> =>
  read(async db => {
    const ofAthlete = eq(records.athleteId, athleteId);
    const drills = await drillsAmong(db, ofAthlete);
    if (drills.length === 0) return null;
    const { key, drill } = drills.find(each => drillKey(each.drill) === wantedKey) ?? drills[0];
    const scope = and(ofAthlete, eq(records.drillKey, key));
    const { id, timeMs, splitsMs, recordedAt } = records;
    const [trend, newest] = await Promise.all([
      trendAmong(db, scope),
      db
        .select({ id, athleteId: records.athleteId, drill: DRILL, timeMs, splitsMs, recordedAt })
        .from(records)
        .where(scope)
        .orderBy(desc(recordedAt), desc(timeMs))
        .limit(limit),
    ]);
    return { drills: drills.map(each => each.drill), drill, trend, records: newest };
  });

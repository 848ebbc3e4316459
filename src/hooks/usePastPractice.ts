import { useCallback } from 'react';
import {
  findSession,
  listFinishedSessions,
  type SessionHeading,
} from '../db/repositories/sessions';
import type { Practice } from '../domain/practice/practice';
import { useAppSelector } from './useStore';
import { useGrowingLimit, useStoredQuery } from './useStoredQuery';

/** Null until it is read. */
export function usePastPractice(sessionId: string): Practice | null {
  const query = useCallback(async () => {
    const saved = await findSession(sessionId);
    return saved && { ...saved.practice, at: 0 };
  }, [sessionId]);
  return useStoredQuery('open the summary', query) ?? null;
}

/** Newest first; undefined until they are read. */
export function usePastPractices(): { sessions?: SessionHeading[]; showMore(): void } {
  const { limit, growPast } = useGrowingLimit();
  // A practice left running may end while the list is open: that makes one more row to read.
  const justEnded = useAppSelector(root => (root.practice?.current.phase === 'finished' ? 1 : 0));
  const query = useCallback(() => listFinishedSessions(limit + justEnded), [limit, justEnded]);
  const sessions = useStoredQuery('list the past practices', query);
  return { sessions, showMore: () => growPast(sessions?.length ?? 0) };
}

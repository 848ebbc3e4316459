import { useEffect, useState } from 'react';
import { findSession } from '../db/repositories/sessions';
import type { Practice } from '../domain/practice/practice';
import { attempt } from '../services/notices/retry';

/** Null until it is read. */
export function usePastPractice(sessionId: string): Practice | null {
  const [practice, setPractice] = useState<Practice | null>(null);
  useEffect(() => {
    void attempt('open the summary', async () => {
      const saved = await findSession(sessionId);
      setPractice(saved && { ...saved.practice, at: 0 });
    });
  }, [sessionId]);
  return practice;
}

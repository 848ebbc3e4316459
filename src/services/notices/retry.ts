import { hideToast, showFailure } from './toast';

const failed = new Map<string, () => unknown>();

function retryAll(): void {
  const retries = [...failed.values()];
  failed.clear();
  retries.forEach(retry => retry());
}

function showFailures(): void {
  const tasks = [...failed.keys()].join(', or ');
  showFailure(`Could not ${tasks}.`, { label: 'Retry', onPress: retryAll });
}

export function withdrawRetry(task: string): void {
  if (!failed.delete(task)) return;
  if (failed.size === 0) hideToast();
  else showFailures();
}

export function withdrawAllRetries(): void {
  [...failed.keys()].forEach(withdrawRetry);
}

/**
 * Runs storage work, and resolves to whether it succeeded. A failure shows "Could not `task`" with
 * Retry. A later attempt at the same task replaces the earlier one, so Retry never writes old data.
 */
export async function attempt(
  task: string,
  work: () => Promise<unknown>,
  retry: () => unknown = () => attempt(task, work),
): Promise<boolean> {
  try {
    await work();
    withdrawRetry(task);
    return true;
  } catch {
    failed.set(task, retry);
    showFailures();
    return false;
  }
}

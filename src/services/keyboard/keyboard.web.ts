import type { KeyActions } from './keyboard';

/** `actions` is keyed by lower-case `KeyboardEvent.key`. */
export function watchKeys(actions: KeyActions): () => void {
  function onKey(event: KeyboardEvent): void {
    const action = actions[event.key.toLowerCase()];
    const busy = (event.target as Element).closest('input, textarea, select, [aria-modal]');
    if (!action || busy || event.ctrlKey || event.metaKey || event.altKey) return;
    // Space would also press whichever button was clicked last.
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) action();
  }
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('keydown', onKey, options);
  window.addEventListener('keyup', onKey, options);
  return () => listening.abort();
}

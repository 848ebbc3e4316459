import * as KeepAwake from 'expo-keep-awake';

// Android cannot release a tag once the activity is gone, as when the app is swiped away. While
// that tag is held, the library takes the next activity's screen for awake already.
const unreleased = new Set<string>();

export function activateKeepAwakeAsync(tag: string): Promise<void> {
  void Promise.allSettled([...unreleased].map(stale => KeepAwake.deactivateKeepAwake(stale)));
  unreleased.clear();
  return KeepAwake.activateKeepAwakeAsync(tag);
}

export const deactivateKeepAwake = (tag: string): Promise<void> =>
  KeepAwake.deactivateKeepAwake(tag).catch(error => {
    unreleased.add(tag);
    throw error;
  });

import { activity } from 'expo-keep-awake';
import { activateKeepAwakeAsync, deactivateKeepAwake } from './awake';

test.each(['practice', 'match'])('%s stays awake after a practice was swiped away', async next => {
  await activateKeepAwakeAsync('practice');
  Object.assign(activity, { exists: false, keepsScreenOn: false });
  await expect(deactivateKeepAwake('practice')).rejects.toThrow('activity');

  activity.exists = true;
  await activateKeepAwakeAsync(next);
  expect(activity.keepsScreenOn).toBe(true);
  await deactivateKeepAwake(next);
  expect(activity.keepsScreenOn).toBe(false);
});

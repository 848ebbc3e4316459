import { framesAt } from '../../src/domain/display/frames';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';

export const EMPTY_SCENE = {
  screen: null,
  match: null,
  practice: null,
  stopwatch: null,
  settings: DEFAULT_SETTINGS,
};

/** A score frame from a phone that has just started, with any fields replaced. */
export const stateFrame = (fields = {}) => ({
  ...framesAt(EMPTY_SCENE, 0, Date.UTC(2027, 0, 5))({ content: 'score', brightness: 10 }),
  ...fields,
});

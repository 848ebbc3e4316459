import { SIGNALS } from '../../src/domain/cue/signal';
import { soundFile } from '../../src/services/cues/soundFile';
import { SOUNDS_FOLDER, wavOf } from './wav';
import { writeAsset } from './writeAsset';

for (const signal of SIGNALS) writeAsset(`${SOUNDS_FOLDER}/${soundFile(signal)}`, wavOf(signal));

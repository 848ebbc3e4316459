import { BRIGHTNESS } from '../../../src/domain/display/display';
import type { StateFrame } from '../../../src/domain/display/wire';
import { TEAM_NAMES } from '../../../src/domain/match/match';
import { KIND_NAMES } from '../../../src/domain/routine/routine';
import { formatCountdown, formatElapsed, formatSeconds } from '../../../src/domain/time/format';
import { HOUR } from '../../../src/domain/time/units';

export interface Panel {
  caption: string;
  /** A space is an unlit digit. */
  digits: string;
  colour: 'red' | 'amber' | 'green' | 'blue' | 'violet' | 'white';
}

/** What the board shows at one moment. */
export interface Face {
  panels: Panel[];
  footer: string;
  brightness: number;
}

type Layout = Omit<Face, 'brightness'>;

const KIND_COLOURS = { work: 'green', rest: 'blue', shotDrill: 'amber', leadIn: 'violet' } as const;
const PHASE_WORDS = { idle: 'Ready', running: '', paused: 'Paused' };

const single = (panel: Panel, footer = ''): Layout => ({ panels: [panel], footer });

function layoutOf(frame: StateFrame, ageMs: number): Layout {
  const { practice, shotMs } = frame;
  const ranMs = frame.running ? ageMs : 0;
  const countdown = (ms: number): string =>
    formatCountdown(ms, frame.tenths ? 'tenths' : 'seconds');
  const period = frame.final ? 'Final' : `Period ${frame.period}`;

  function timeOfDay(caption: string): Layout {
    const time = new Date((frame.currentTimeMs + ageMs) % (24 * HOUR));
    return single({ caption, digits: time.toISOString().slice(11, 19), colour: 'white' });
  }

  switch (frame.show) {
    case 'shotClock': {
      const digits = (shotMs === null ? '' : formatSeconds(shotMs - ranMs)).padStart(2);
      return single({ caption: '', digits, colour: 'red' });
    }
    case 'gameTime':
      return single(
        { caption: '', digits: countdown(frame.gameMs - ranMs), colour: 'amber' },
        period,
      );
    case 'score': {
      // The colours of the caps.
      const panels: Panel[] = [
        { caption: TEAM_NAMES.home, digits: String(frame.home), colour: 'white' },
        { caption: TEAM_NAMES.away, digits: String(frame.away), colour: 'blue' },
      ];
      return { panels, footer: period };
    }
    case 'currentTime':
      return timeOfDay('');
    case 'stopwatch':
      return single({
        caption: '',
        digits: formatElapsed(frame.stopwatchMs + ranMs),
        colour: 'green',
      });
    case 'practice': {
      if (!practice) return timeOfDay('');
      const { phase, kind, label, round, rounds } = practice;
      if (phase === 'finished') return timeOfDay('Practice finished');
      const digits = countdown(practice.remainingMs - ranMs);
      const colour = KIND_COLOURS[kind];
      if (kind === 'leadIn') return single({ caption: 'Get ready', digits, colour }, label);
      const facts = [
        PHASE_WORDS[phase],
        label.toLowerCase() !== KIND_NAMES[kind].toLowerCase() && KIND_NAMES[kind],
        rounds > 1 && `Round ${round}/${rounds}`,
      ];
      return single({ caption: label, digits, colour }, facts.filter(Boolean).join(' · '));
    }
  }
}

/** Counts on from a frame that is `ageMs` old. */
export const faceOf = (frame: StateFrame, ageMs: number): Face => ({
  ...layoutOf(frame, ageMs),
  brightness: frame.brightness,
});

export const faceWithoutPhone = (caption: string, addresses: string): Face => ({
  ...single({ caption, digits: '--:--', colour: 'red' }, addresses),
  brightness: BRIGHTNESS.max,
});

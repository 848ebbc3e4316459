import type { RoutineContent } from './routine';
import { describeProblem, parseRoutine } from './text/parse';

export interface Starter {
  level: string;
  routine: RoutineContent;
}

const TEXTS: [level: string, text: string][] = [
  [
    'Ages 10 to 12',
    `First strokes
     Warm-up swim 5:00
     6 x 25 head-up on :45
     4 x (0:20 Eggbeater, 0:20 Rest)
     Passing in pairs 6:00
     Water break 2:00 (rest)
     Shooting 6:00
     2 x (Small-sided game 5:00), 1:30 between rounds
     Cool-down 3:00`,
  ],
  [
    'Ages 13 to 16',
    `Legs and shooting
     Warm-up swim 8:00
     8 x 50 head-up on 1:00
     Rest 1:00
     3 x (4 x (0:20 Eggbeater hands up, 0:10 Rest), 0:30 Jumps), 1:00 between rounds
     Passing 8:00
     Water break 2:00 (rest)
     8 x (Shot clock attack 0:30, Rest 0:20)
     Shooting 10:00
     Cool-down 4:00`,
  ],
  [
    'High school and club',
    `Extra player
     Warm-up swim 10:00
     Passing 8:00
     3 x (6 on 5 3:00, 5 on 6 3:00), 1:00 between rounds
     Water break 2:00 (rest)
     10 x (Shot clock 6 on 5 0:20, Rest 0:25)
     4 x (Scrimmage 6:00), 2:00 between rounds
     Cool-down 5:00`,
  ],
  [
    'Senior',
    `Match fitness
     Warm-up swim 12:00
     3 x (4 x 100 free on 1:35), minus 5s each round, 1:00 between rounds
     Rest 2:00
     3 x (100 head-up on 2:00, 2 x 50 on 1:00, 4 x 25 sprint on :30), 1:00 between rounds
     Water break 3:00 (rest)
     2 x (8 x (0:20 Weighted eggbeater, 0:10 Rest)), 1:30 between rounds
     6 x (Counterattack 0:15, Shot clock 0:28, Rest 0:30)
     Cool-down 6:00`,
  ],
];

/** Whole practices to start from, youngest first. */
export const starterRoutines = (): Starter[] =>
  TEXTS.map(([level, text]) => {
    const result = parseRoutine(text);
    if (!result.ok) throw new Error(describeProblem(result));
    return { level, routine: result.routine };
  });

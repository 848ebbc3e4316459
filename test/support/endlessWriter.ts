// A process that saves through the app's own repositories until it is killed. It prints the number
// of each round that it has saved.
import { putHeat } from '../../src/db/repositories/records';
import { putRoutine } from '../../src/db/repositories/routines';
import { heatOfRound, routineOfRound } from './writerRounds';

async function saveFrom(firstRound) {
  for (let round = firstRound; ; round++) {
    await putRoutine(routineOfRound(round));
    await putHeat(`heat ${round}`, heatOfRound(round));
    console.log(round);
  }
}

saveFrom(Number(process.argv[2]));

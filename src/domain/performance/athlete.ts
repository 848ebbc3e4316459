import { parseName, parseOptionalCount, plainText, type Checked } from '../text/typed';

export interface Athlete {
  id: string;
  name: string;
  capNumber: number | null;
  /** Deleted, with the records kept. */
  archived: boolean;
}

export interface AthleteForm {
  name: string;
  cap: string;
  archived: boolean;
}

const MAX_CAP = 99;
const NAMES = new Intl.Collator(undefined, { sensitivity: 'accent' });

/** With the cap number, which tells two of one name apart. */
export const athleteTitle = ({ name, capNumber }: Athlete): string =>
  capNumber === null ? name : `${name}, cap ${capNumber}`;

export const byName = (a: Athlete, b: Athlete): number =>
  NAMES.compare(a.name, b.name) || (a.capNumber ?? 0) - (b.capNumber ?? 0);

export const athleteFormOf = ({ name, capNumber, archived }: Athlete): AthleteForm => ({
  name,
  cap: String(capNumber ?? ''),
  archived,
});

export function checkAthlete(
  form: AthleteForm,
  id: string,
  team: Athlete[],
): Checked<Athlete, 'name' | 'cap'> {
  const name = parseName(form.name, 'athlete');
  const cap = parseOptionalCount(plainText(form.cap).replace(/^# ?/, ''), MAX_CAP, 'A cap number');
  if (name.value === undefined || cap.value === undefined) {
    return { problems: { name: name.problem, cap: cap.problem } };
  }
  const athlete = { id, name: name.value, capNumber: cap.value, archived: form.archived };
  const twin = team.find(other => other.id !== id && byName(other, athlete) === 0);
  if (!twin || athlete.archived) return { value: athlete };
  return {
    problems: { name: `${twin.name} is already listed. Change the name or the cap number.` },
  };
}

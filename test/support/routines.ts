import { tap, type } from './app';

export const TEXT_FIELD = 'Name, then an interval or a set on each line';

/** From Home of a fresh install to the list, with a routine named "Legs" that holds the text. */
export async function createRoutine(text) {
  await tap('Practice', 'Create routine', 'Edit as text');
  await type(TEXT_FIELD, `Legs\n${text}`);
  await tap('Save');
}

/** The same, and on to its Live Session, ready to start. */
export async function openRoutine(text) {
  await createRoutine(text);
  await tap('Start Legs');
}

export const TEXT_FIELD = 'Name, then an interval or a set on each line';

/** From Home of a fresh install to the Live Session of a routine named "Legs", ready to start. */
export async function openRoutine(coach, text) {
  await coach.tap('Practice', 'Create routine', 'Edit as text');
  await coach.field(TEXT_FIELD).fill(`Legs\n${text}`);
  await coach.tap('Save', 'Start Legs');
  await coach.button('Start').waitFor();
}

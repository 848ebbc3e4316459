import { expect, test } from './support/coach';

const SWIMMERS = [
  'Ana',
  'Bartholomew Maximilian Featherstonehaugh',
  'Chloé',
  'Дмитрий',
  'محمد',
  '美咲',
];

async function addAthlete(coach, name) {
  await coach.tap('Add athlete');
  await coach.field('Name').fill(name);
  await coach.tap('Save');
  await expect(coach.field('Name')).toBeHidden();
}

test('acceptance 10: a recorded time appears in the history and the chart, marked best', async ({
  coach,
}) => {
  const { page } = coach;
  await coach.tap('Times', 'Athletes');
  await addAthlete(coach, 'Ana');
  await coach.tap('Ana', 'Add time');
  await coach.field('Drill name').fill('100 m free');
  await coach.field('Time').fill('1:05.3');
  await coach.tap('Save');

  const row = page.getByRole('button', { name: /^1:05\.3, .*, best$/ });
  const chart = page.getByRole('img', { name: 'Chart of 1 time, with the best, 1:05.3, marked' });
  await expect(row).toContainText('Best');
  await expect(chart.getByText('Best')).toBeVisible();
  await expect(chart.locator('circle')).toBeInViewport({ ratio: 1 });

  await page.reload();
  await coach.tap('Times', 'Athletes', 'Ana');
  await expect(row).toBeVisible();
});

test('six swimmers are timed with no scrolling, upright and on the phone’s side', async ({
  coach,
}) => {
  const { page } = coach;
  async function tapEach(action) {
    for (const name of SWIMMERS) {
      const target = coach.button(`${action} ${name}`);
      await expect(target).toBeInViewport({ ratio: 0.99 });
      const { x, y, width, height } = await target.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(88);
      await page.touchscreen.tap(x + width / 2, y + height / 2);
    }
  }

  await coach.tap('Times', 'Stopwatch', 'Set up');
  await coach.field('Drill name').fill('50 m free');
  for (const name of SWIMMERS) await addAthlete(coach, name);
  await coach.tap('Done');

  await coach.flick();
  await expect(coach.text('Running · 50 m free')).toBeVisible();
  await expect(page.getByTestId('time')).not.toContainText('0:00');
  await tapEach('Split');
  await expect(coach.text('Split 1')).toHaveCount(6);

  await page.reload();
  await page.setViewportSize({ width: 640, height: 360 });
  await coach.tap('Times', 'Stopwatch');
  // A finish within a second of a split would replace it.
  await page.waitForTimeout(1000);
  await tapEach('Finish');
  await coach.tap('Save times', 'Save');
  await expect(coach.text('Saved 6 swim times')).toBeVisible();

  await coach.tap('Go back', 'Athletes');
  for (const name of SWIMMERS) {
    await coach.tap(name);
    await expect(page.getByRole('button', { name: /, best$/ })).toContainText('Splits');
    await coach.tap('Go back');
  }
});

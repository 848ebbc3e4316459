import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'routine-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(file, text) {
  if (text !== undefined) writeFileSync(join(folder, file), text);
  return spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'main.ts'), file], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder },
  });
}

test('prints the unrolled steps', () => {
  const { status, stdout } = run('legs.txt', '\ufeffLegs\r\n2 x 50 free on :50\r\nrest 15s\r\n');
  const swim = { label: '50 free', kind: 'work', durationMs: 50_000 };
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    name: 'Legs',
    totalMs: 115_000,
    steps: [swim, swim, { label: 'rest', kind: 'rest', durationMs: 15_000 }],
  });
});

test('names an unclear line and exits 1', () => {
  expect(run('unclear.txt', 'Warm-up 5:00\n4 x 100 on 1.30')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^line 2: “1.30” could be 1:30/),
  });
});

test('says so when the file cannot be read', () => {
  expect(run('missing.txt')).toMatchObject({
    status: 2,
    stderr: expect.stringMatching(/^Cannot read missing.txt/),
  });
});

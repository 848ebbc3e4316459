import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { flickRate } from '../../test/support/motion';
import { readRecording } from './recording';

const rows = Array.from({ length: 150 }, (_, n) => `${20 * n},0,${flickRate(20 * n - 1000, 7)},0`);
const csv = lines => ['t_ms,x,y,z', ...lines, ''].join('\n');
const CLEAN = csv(rows);
let folder;

beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'replay-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function run(files, ...options) {
  Object.entries(files).forEach(([file, text]) => writeFileSync(join(folder, file), text));
  return spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'main.ts'), ...options], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder },
  });
}

function read(contents, file = 'arm.csv') {
  writeFileSync(join(folder, file), contents);
  return readRecording(folder, file);
}

test('prints a line a gesture, also for a file that ends before the decision', () => {
  const files = { '2.csv': CLEAN, '10.csv': csv(rows.slice(0, 71)), 'notes.txt': 'no recording' };
  expect(run(files, '--threshold', '6', '.')).toMatchObject({
    status: 0,
    stdout:
      '{"file":"2.csv","kind":"single","atMs":1000,"decidedMs":1760}\n' +
      '{"file":"10.csv","kind":"single","atMs":1000,"decidedMs":1400}\n',
  });
});

test('the options reach the detector', () => {
  expect(run({ 'a.csv': CLEAN }, '--threshold', '8', '.')).toMatchObject({ status: 0, stdout: '' });
  expect(JSON.parse(run({}, '--single-only', '.').stdout).decidedMs).toBe(1380);
});

test('one malformed file is named with its line, and nothing is printed', () => {
  expect(run({ 'a.csv': CLEAN, 'b.csv': csv(['0,0,0,0', '', '20,0,fast,0']) }, '.')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'b.csv: line 4: y is not a number: "fast"\n',
  });
});

test.each([
  [[], /^Usage/],
  [['--threshold', 'six', '.'], /from 3 to 10/],
  [['.'], /has no \.csv file/],
])('refuses the arguments %j', (options, message) => {
  expect(run({}, ...options)).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});

test.each([
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['blank lines', `\n${CLEAN.replaceAll('\n', '\n  \n')}`],
  ['spaces', CLEAN.replaceAll(',', ' ,\t')],
  ['capitals', CLEAN.toUpperCase()],
])('a file with %s reads as a clean one', (_, text) => {
  expect(read(text)).toEqual(read(CLEAN));
});

test('a gzipped file is read, and so is a rate that the sensor missed', () => {
  expect(read(gzipSync(csv(['0,1,NaN,-.5'])), 'arm.csv.gz')).toEqual([[0, 1, NaN, -0.5]]);
});

test.each([
  ['', 'line 1: expected the header t_ms,x,y,z'],
  ['t_ms,y,x,z\n', 'line 1: expected the header t_ms,x,y,z'],
  [csv(['0,1,2']), 'line 2: expected 4 values, found 3'],
  [csv(['0,1,,3']), 'line 2: y is not a number'],
  [csv(['0,0x10,2,3']), 'line 2: x is not a number'],
  [csv(['NaN,1,2,3']), 'line 2: t_ms is not a number'],
])('%j is refused', (text, message) => {
  expect(() => read(text)).toThrow(`arm.csv: ${message}`);
});

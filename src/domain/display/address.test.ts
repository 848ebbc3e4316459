import fc from 'fast-check';
import { formatAddress, parseAddress } from './address';
import { checkDisplay } from './display';

test.each([
  ['192.168.1.20', '192.168.1.20:8080'],
  [' 192.168.1.20:8080 ', '192.168.1.20:8080'],
  ['http://192.168.1.20:8080/', '192.168.1.20:8080'],
  ['HTTP://192.168.1.20:9000/board?x=1\n', '192.168.1.20:9000'],
  ['192.168.001.020', '192.168.1.20:8080'],
  ['192,168,1,20', '192.168.1.20:8080'],
  ['192. 168. 1. 20 : 9000', '192.168.1.20:9000'],
  ['192.168.1.20 9000', '192.168.1.20:9000'],
  ['１９２．１６８．１．２０', '192.168.1.20:8080'],
  ['10.0.0.100:', '10.0.0.100:8080'],
  ['172.31.0.1', '172.31.0.1:8080'],
  ['Pool-TV.local', 'pool-tv.local:8080'],
  ['pool-tv.local.:81', 'pool-tv.local:81'],
  ['LocalHost', '127.0.0.1:8080'],
  ['FD00:0::12', '[fd00::12]:8080'],
  ['[fd00::12]:9000', '[fd00::12]:9000'],
])('%j is %s', (typed, expected) => {
  expect(formatAddress(parseAddress(typed).address)).toBe(expected);
});

test.each([
  ['  ', 'Type the display’s address'],
  ['192.168.1', 'four numbers'],
  ['192.168.1.256', 'four numbers'],
  ['192.168.1.20.8080', 'four numbers'],
  ['3232235796', 'four numbers'],
  ['192.168.1.20:0', 'The port'],
  ['192.168.1.20:65536', 'The port'],
  ['192.168.1.20:80a', 'The port'],
  ['192.168.1.20:80:80', 'not an address'],
  ['pool tv', 'not an address'],
  ['pool.local@example.com', 'not an address'],
  ['203.0.113.7', 'not a local network address'],
  ['172.32.0.1', 'not a local network address'],
  ['0.0.0.0', 'not a local network address'],
  ['224.0.0.251', 'not a local network address'],
  ['::ffff:203.0.113.7', 'not a local network address'],
  ['2001:db8::1', 'not a local network address'],
  ['192.168.1.20.example.com', 'not a local network address'],
  ['0x7f.0x1', 'not a local network address'],
  ['raspberrypi', 'not a local network address'],
  ['1'.repeat(100_000), 'too long'],
])('refusal %#', (typed, reason) => {
  expect(parseAddress(typed)).toEqual({ ok: false, message: expect.stringContaining(reason) });
});

test('any text is refused, or gives an address that reads back the same', () => {
  const piece = fc.constantFrom(
    '192.168.',
    '1',
    '.',
    '020',
    ':',
    '::',
    'fd00',
    '[',
    ']',
    ' ',
    'tv',
    '.local',
    '/',
    '%',
  );
  const texts = fc.oneof(fc.string(), fc.string({ unit: piece, maxLength: 7 }));
  fc.assert(
    fc.property(texts, text => {
      const result = parseAddress(text);
      if (result.ok) expect(parseAddress(formatAddress(result.address))).toEqual(result);
    }),
    { seed: 5, numRuns: 3000 },
  );
});

describe('the form', () => {
  const others = [{ name: 'Display 2', host: 'pool-tv.local', port: 8080 }];

  test('names the display that has the address already, however it is spelled', () => {
    const form = { name: 'x'.repeat(41), address: 'http://Pool-TV.local:8080/' };
    expect(checkDisplay(form, others).problems).toEqual({
      address: '“Display 2” already has this address.',
      name: 'The name has 41 characters; the most is 40.',
    });
  });

  test('gives an unnamed display a name that is free', () => {
    expect(checkDisplay({ name: ' ', address: 'pool-tv.local:8081' }, others).value).toEqual({
      name: 'Display 3',
      host: 'pool-tv.local',
      port: 8081,
    });
  });
});

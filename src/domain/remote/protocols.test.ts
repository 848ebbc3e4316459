import { readBroadcast, recognise } from './protocols';

const uuid = short => `0000${short}-0000-1000-8000-00805f9b34fb`;
const SILENT = { deviceId: 'B4:35:22:F5:60:03', name: null, services: [], serviceData: {} };
const bthome = hex => ({
  ...SILENT,
  serviceData: { [uuid('fcd2')]: Buffer.from(hex.replaceAll(' ', ''), 'hex') },
});

test.each([
  ['a press', '44 0021 015E 3A01', 'single'],
  ['a double press', '44 0021 015E 3A02', 'double'],
  ['a long press', '44 0021 015E 3A04', 'long'],
  ['the third of four keys', '44 0021 015E 3A00 3A00 3A02 3A00', 'double'],
  ['a battery level that looks like a button', '44 0021 013A 3A01', 'single'],
  ['a press before other objects', '44 0021 015E 3A01 F00102', 'single'],
  ['a beacon', '44 0021 015E 3A00', null],
  ['a triple press', '44 0021 015E 3A03', null],
  ['a hold', '44 0021 015E 3A80', null],
  ['an older hold', '44 0021 015E 3AFE', null],
])('reads %s', (_, hex, press) => {
  expect(readBroadcast(bthome(hex))).toEqual({ packetId: 0x21, press });
});

test.each([
  ['encrypted', '45 0021 015E 3A01'],
  ['of version 1', '24 0021 015E 3A01'],
  ['from a thermometer with a button', '40 0021 015E 2E30 3A01 45D200'],
  ['cut short', '44 0021 015E 3A'],
  ['without a packet id, so that repeats look like presses', '44 3A01'],
  ['empty', ''],
])('a broadcast that is %s is no button', (_, hex) => {
  expect(recognise(bthome(hex))).toBeNull();
});

test.each([
  [{ name: 'iTAG  \0\0' }, 'iTAG 6003'],
  [{ services: [uuid('ffe0')] }, 'Button 6003'],
  [{ services: [uuid('ffe0')], name: 'x'.repeat(200) }, `${'x'.repeat(24)} 6003`],
])('%j is an iTag', (advertised, name) => {
  expect(recognise({ ...SILENT, ...advertised })).toMatchObject({ model: 'itag', name });
});

test('a camera-shutter remote is not offered', () => {
  expect(recognise({ ...SILENT, name: 'AB Shutter3', services: [uuid('1812')] })).toBeNull();
});

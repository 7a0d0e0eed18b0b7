import { askollFrame, handshake, responseFrame } from '@scooter/sandbox/testing/scripted-box';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { reportMessage } from '../protocol';
import { commandFrame, crc16, FrameReader, readResponse } from './frames';
import { Interpreter } from './interpreter';
import { DEFAULT_PROFILES } from './profiles';
import { readRecords } from './records';

const IMEI = '356307042441013';
const SEEDED = { seed: 13, numRuns: 3000 };
const NOW_MS = 1_900_000_000_000;
const moment = { atMs: NOW_MS, lat: -33.5, lng: 151.25 };
const vehicle = { id: 'v', imei: IMEI, profile: 'askoll', batteryPct: 55, report: null };

const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const bodyOf = (frame) => frame.subarray(8, -4);
const CODEC_8_BODY = hex(
  '08 01 000001ba60d33800 01 ff676980 1908b100 0010 005a 07 002d b3 04' +
    ' 01b301 01b6000c 0110000186a0 014e0102030405060708 01',
);

function piecesOf(chunks) {
  const reader = new FrameReader();
  const pieces = [];
  for (const chunk of chunks) {
    reader.push(Buffer.from(chunk));
    for (let piece; (piece = reader.next());) {
      pieces.push(piece);
      if (piece.kind === 'fault') return pieces;
    }
  }
  return pieces;
}

function interpret(moments, profile = 'askoll') {
  const interpreter = new Interpreter(IMEI, vehicle);
  return readRecords(bodyOf(askollFrame(...moments))).map((record) =>
    interpreter.read(record, DEFAULT_PROFILES[profile], NOW_MS),
  );
}

it('computes the published checksum, and writes the published command', () => {
  expect(crc16(Buffer.from('123456789'))).toBe(0xbb3d);
  expect(commandFrame('getinfo')).toEqual(
    hex('00000000 0000000F 0C 01 05 00000007 676574696E666F 01 00004312'),
  );
});

it('reads codec 8, west of Greenwich and with a value of each width', () => {
  const io = new Map([
    [179, 1],
    [182, 12],
    [16, 100_000],
    [78, hex('0102030405060708')],
  ]);
  expect(readRecords(CODEC_8_BODY)).toEqual([
    {
      atMs: NOW_MS,
      lng: -1,
      lat: 42,
      satellites: 7,
      speedKmh: 45,
      io,
      checksum: expect.any(Number),
    },
  ]);
});

it('finds the same pieces wherever the stream is cut', () => {
  const frames = [askollFrame(moment), responseFrame('Done'), askollFrame(moment, moment)];
  const stream = Buffer.concat([handshake(IMEI), ...frames.flatMap((each) => [hex('ff'), each])]);
  const expected = [
    { kind: 'handshake', imei: IMEI },
    ...frames.map((frame) => ({ kind: 'frame', body: bodyOf(frame) })),
  ];
  const cuts = fc.array(fc.nat(stream.length), { maxLength: 30 });
  fc.assert(
    fc.property(cuts, (given) => {
      const ends = [0, ...given.sort((a, b) => a - b), stream.length];
      const chunks = ends.slice(1).map((end, index) => stream.subarray(ends[index], end));
      expect(piecesOf(chunks)).toEqual(expected);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

it('survives any bytes, and takes no frame from them', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 80 })), fc.nat(1400), (chunks, length) => {
      const header = Buffer.alloc(8);
      header.writeUInt32BE(length, 4);
      for (const start of [[], [handshake(IMEI)], [handshake(IMEI), header]])
        expect(piecesOf([...start, ...chunks]).map(({ kind }) => kind)).not.toContain('frame');
    }),
    SEEDED,
  );
});

it('makes a valid report or nothing of a damaged body, whatever its checksum says', () => {
  const bodies = [askollFrame({ ...moment, locked: true }, moment), responseFrame('Done')];
  const originals = fc.constantFrom(CODEC_8_BODY, ...bodies.map(bodyOf));
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 255));
  const damage = fc.array(fc.tuple(fc.nat(), byte), { minLength: 1, maxLength: 6 });
  const outcomes = new Set();
  fc.assert(
    fc.property(originals, damage, fc.option(fc.nat(120), { freq: 2 }), (original, hits, cut) => {
      const body = Buffer.from(original.subarray(0, cut ?? undefined));
      for (const [at, value] of hits) body[at % body.length] = value;
      expect(readResponse(body) ?? '').toMatch(/^[ -~]*$/);
      const records = readRecords(body);
      outcomes.add(records === null);
      for (const record of records ?? [])
        reportMessage.parse(
          new Interpreter(IMEI, vehicle).read(record, DEFAULT_PROFILES.outputs, 0),
        );
    }),
    { ...SEEDED, numRuns: 20_000 },
  );
  expect(outcomes.size).toBe(2);
});

it.each([
  ['askoll', 846, 1],
  ['govecs', 1121, 0],
  ['outputs', 179, 0],
])('reads the lock of %s', (profile, id, lockedValue) => {
  const moments = [lockedValue, 1 - lockedValue].map((value) => ({
    ...moment,
    io: { [id]: value },
  }));
  expect(interpret(moments, profile).map(({ locked }) => locked)).toEqual([true, false]);
});

it('takes no position from a record without a fix, and no battery level from the box’s own', () => {
  const reports = interpret([
    { ...moment, satellites: 0 },
    { ...moment, io: { 69: 2 }, batteryPct: 255 },
    { ...moment, io: { 69: 1, 182: 12, 113: 3 } },
  ]);
  expect(reports.map(({ lat }) => lat)).toEqual([undefined, undefined, -33.5]);
  expect(reports.map(({ batteryPct }) => batteryPct)).toEqual([80, 80, 80]);
  expect(reports[2].accuracyM).toBe(6);
});

it('lets a lock stand as the latest record that showed it had it', () => {
  const reports = interpret([
    { ...moment, locked: false },
    { ...moment, atMs: NOW_MS - 5000, locked: true },
    { ...moment, atMs: NOW_MS + 3_600_000, locked: true },
    { ...moment, atMs: NOW_MS + 1000, io: { 246: 1, 252: 0 } },
  ]);
  expect(reports[3]).toMatchObject({ locked: false, signals: { towing: true, unplugged: false } });
});

it('orders records of one millisecond by arrival, and knows a repeat', () => {
  const [unlocked, locked] = [false, true].map((each) => ({ ...moment, locked: each }));
  const [first, ...rest] = interpret([unlocked, locked, unlocked]).map(({ seq }) => seq);
  expect(rest).toEqual([first + 1, first]);
});

it('follows a clock that is set back, and no backlog', () => {
  const isNewer = (steps) => {
    const interpreter = new Interpreter(IMEI, vehicle);
    const seqs = steps.map(([nowS, stampS]) => {
      const [record] = readRecords(
        bodyOf(askollFrame({ ...moment, atMs: NOW_MS + stampS * 1000 })),
      );
      return interpreter.read(record, DEFAULT_PROFILES.askoll, NOW_MS + nowS * 1000).seq;
    });
    return seqs.slice(1).map((seq, index) => seq > Math.max(...seqs.slice(0, index + 1)));
  };
  expect(
    isNewer([
      [0, 15],
      [1, 1],
      [6, 6],
    ]),
  ).toEqual([true, true]);
  expect(
    isNewer([
      [0, 0],
      [5, -45],
      [10, -40],
      [15, -35],
    ]),
  ).toEqual([false, true, true]);
  expect(
    isNewer([
      [0, 0],
      [1, -45],
      [1, -40],
      [2, -35],
    ]),
  ).toEqual([false, false, false]);
});

import { readRealData } from '@scooter/sandbox/testing/real-data';
import { handshake } from '@scooter/sandbox/testing/scripted-box';
import { expect, it } from 'vitest';
import { FrameReader } from './frames';
import { readRecords } from './records';

const frames = JSON.parse(readRealData('teltonika/frames.json').toString());
const stream = Buffer.from(frames.map(({ hex }) => hex).join(''), 'hex');

/** Values of up to four bytes are numbers to the decoder. */
const expected = frames.map(({ records }) =>
  records.map(({ io, ...record }) => ({
    ...record,
    checksum: expect.any(Number),
    io: Object.fromEntries(Object.entries(io).map(([id, hex]) => [id, BigInt(`0x0${hex}`)])),
  })),
);

function decode(chunks) {
  const reader = new FrameReader();
  const decoded = [];
  for (const chunk of [handshake('356307042441013'), ...chunks]) {
    reader.push(chunk);
    for (let piece; (piece = reader.next());)
      if (piece.kind !== 'handshake')
        decoded.push(piece.kind === 'frame' && readRecords(piece.body));
  }
  const whole = (value) => BigInt(Buffer.isBuffer(value) ? `0x0${value.toString('hex')}` : value);
  return decoded.map((records) =>
    records.map(({ io, ...record }) => ({
      ...record,
      io: Object.fromEntries([...io].map(([id, value]) => [id, whole(value)])),
    })),
  );
}

it('decodes real boxes’ frames, each cut in two at every byte', () => {
  expect(frames.length).toBeGreaterThan(0);
  for (const [index, { hex }] of frames.entries()) {
    const frame = Buffer.from(hex, 'hex');
    for (let cut = 0; cut < frame.length; cut++)
      expect(decode([frame.subarray(0, cut), frame.subarray(cut)])).toEqual([expected[index]]);
  }
});

it('decodes them joined, in chunks of every size', () => {
  for (let size = 1; size <= stream.length; size++) {
    const chunks = Array.from({ length: Math.ceil(stream.length / size) }, (_, index) =>
      stream.subarray(index * size, (index + 1) * size),
    );
    expect(decode(chunks)).toEqual(expected);
  }
});

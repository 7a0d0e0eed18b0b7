import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { PacketWriter, readPacket } from './relay-packets';

const vehicleId = randomUUID();
const bare = {
  sentAt: 1_900_000_000_001,
  boot: 356307042441013,
  seq: 7,
  batteryPct: 0,
  speedKmh: 0,
};
const reports = [
  { ...bare, locked: true, signals: {} },
  {
    ...bare,
    locked: false,
    lat: -33.7335583,
    lng: 0,
    accuracyM: 2.5,
    odometerM: 0,
    signals: { towing: true, helmetPresent: false },
  },
];
const answer = { id: 'a', action: 'horn', result: 'done', words: '"'.repeat(200) };

it('carries reports and notices in order, in packets that the broker takes', () => {
  const writer = new PacketWriter();
  const sent = Array.from({ length: 300 }, (_, index) =>
    index % 7 === 0
      ? { kind: 'answer', vehicleId, answer }
      : { kind: 'report', vehicleId, report: { ...reports[index % 2], seq: index } },
  );
  for (const message of sent)
    if (message.report) writer.addReport(vehicleId, message.report);
    else writer.addNotice(message);
  const packets = writer.takePackets();
  expect(packets.flatMap((packet) => [...readPacket(packet)])).toEqual(sent);
  expect(Math.max(...packets.map(({ length }) => length))).toBeLessThanOrEqual(4000);
  expect(writer.takePackets()).toEqual([]);
});

it('skips what a later release may add', () => {
  const writer = new PacketWriter();
  for (const kind of ['novelty', 'pulse']) writer.addNotice({ kind });
  const packet = Buffer.concat([Buffer.of(9, 2, 0, 1, 1), ...writer.takePackets()]);
  expect([...readPacket(packet)]).toEqual([{ kind: 'pulse' }]);
});

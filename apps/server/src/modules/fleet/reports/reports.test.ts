import { randomUUID } from 'node:crypto';
import { useSandbox } from '@scooter/sandbox/testing';
import { openFleetOfOne, publishAs } from '@scooter/sandbox/testing/fleet';
import { expect, it, vi } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const { fleet, platform } = sandbox.server;
const patiently = { timeout: 30_000 };

function report(seq: number, batteryPct: number, aheadMs = 0): object {
  const sentAt = platform.clock.now().getTime() + aheadMs;
  return { sentAt, boot: -1, seq, lat: 45.46, lng: 9.19, batteryPct, locked: true, speedKmh: 0 };
}

async function droppedCounts(): Promise<Record<string, number>> {
  const metric = await platform.metrics.getSingleMetric('vehicle_reports_dropped_total')?.get();
  return Object.fromEntries(
    (metric?.values ?? []).map(({ labels, value }) => [String(labels.reason), value]),
  );
}

it('drops and counts reports that are malformed, mistimed or from no vehicle of ours', async () => {
  const { id } = await openFleetOfOne(sandbox);
  await publishAs(sandbox, id, [
    report(5, 50),
    report(5, 1),
    report(4, 2),
    report(6, 3, -61_000),
    report(7, 4, 31_000),
    '{',
    { ...report(8, 5), lat: 'x' },
  ]);
  await publishAs(sandbox, randomUUID(), [report(1, 6)]);

  const expected = { reordered: 2, stale: 1, future: 1, malformed: 2, unknown_vehicle: 1 };
  await vi.waitFor(async () => expect(await droppedCounts()).toEqual(expected), patiently);
  expect(fleet.get(id)?.batteryPct).toBe(50);
});

it('goes on to other listeners and reports when one listener throws', async () => {
  const { id } = await openFleetOfOne(sandbox);
  const heard: number[] = [];
  const logged = vi.spyOn(platform.log, 'error').mockImplementation(() => undefined);
  fleet.onReport((vehicle) => {
    if (vehicle.id === id) throw new Error('A faulty listener');
    return undefined;
  });
  fleet.onReport((_vehicle, { batteryPct }) => void heard.push(batteryPct));

  await sandbox.setVehicle(id, { batteryPct: 40 });
  await sandbox.setVehicle(id, { batteryPct: 30 });
  expect(heard).toEqual([40, 30]);
  expect(logged).toHaveBeenCalledTimes(2);
});

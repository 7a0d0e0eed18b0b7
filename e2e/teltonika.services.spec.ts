import { expect, test as base } from '@playwright/test';
import { offsetByM } from '@scooter/core';
import { type Cluster, startCluster } from '@scooter/sandbox/services';
import { rideWithPause } from './support/teltonika';

const test = base.extend<{ cluster: Cluster }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async cluster({}, provide) {
    const cluster = await startCluster({ processes: 2, gateways: true, webApps: true });
    await provide(cluster);
    await cluster.close();
  },
  baseURL: ({ cluster }, provide) => provide(cluster.processes[0].url),
});

test('a whole ride with the box on one process and the rider on another', async ({
  page,
  cluster,
}) => {
  const { processes, simulator } = cluster;
  // Only the second process is left for the box to dial.
  simulator.gateways.shift();
  const [vehicle] = (await cluster.openCity(1, 1)).vehicles;
  const twin = simulator.get(vehicle.id)!;

  await rideWithPause(
    page,
    { rider: await cluster.rider(), vehicle, to: offsetByM(vehicle, 300, 0) },
    { isLocked: () => twin.condition.locked, rideTo: (place) => simulator.adjust(twin, place) },
  );

  const metrics = processes.map(async ({ metricsUrl }) => (await fetch(metricsUrl)).text());
  expect(await Promise.all(metrics)).toEqual([
    expect.stringMatching(/^teltonika_boxes_connected 0$/m),
    expect.stringMatching(/^teltonika_boxes_connected 1$/m),
  ]);
});

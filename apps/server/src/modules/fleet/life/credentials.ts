import type { FleetNeeds } from '..';
import type { VehicleCredentials, VehicleLink } from '../../../gateways/vehicles';
import { CONFIDENTIAL, csvHeading, csvLines, SECOND_MS, staffRefusal } from '../../../platform';
import type { Fleet } from '../fleet';
import { comesBefore } from '../registry/registry';
import { brokerDown } from '../staff-commands';
import type { LiveVehicle } from '../types';
import { requireInService } from './guards';
import { Revocations } from './revocations';

/** Mosquitto rewrites its whole file for each account, so a page is measured in time. */
const PAGE_MS = 10 * SECOND_MS;
const HEADINGS = ['plate', 'vin', 'username', 'password', 'report_topic', 'command_topic'];

interface Page {
  rows: (string | null)[][];
  kept: number;
  keptUnused: number;
  nextCursor?: string;
}

export function addCredentialRoutes(needs: FleetNeeds, fleet: Fleet, link: VehicleLink): void {
  const { http, changes, cities, log } = needs;
  const revocations = new Revocations(needs, link);

  async function withBroker<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      await revocations.finishAll();
      return await work();
    } catch (err) {
      log.error({ err }, 'issuing vehicle credentials failed');
      throw brokerDown();
    }
  }

  /** The broker knows who has an account, whoever made it, so that nobody is cut off unawares. */
  const issue = (
    vehicle: LiveVehicle,
    replaceUnused: boolean,
  ): Promise<VehicleCredentials | null> =>
    replaceUnused && !vehicle.report
      ? link.issueCredentials(vehicle.id)
      : link.issueFirstCredentials(vehicle.id);

  async function issuePage(waiting: LiveVehicle[], replaceUnused: boolean): Promise<Page> {
    const page: Page = { rows: [], kept: 0, keptUnused: 0 };
    const deadline = performance.now() + PAGE_MS;
    for (const vehicle of waiting) {
      if (page.nextCursor && performance.now() > deadline) return page;
      let credentials: VehicleCredentials | null;
      try {
        credentials = await issue(vehicle, replaceUnused);
      } catch (error) {
        // The passwords so far are in force, so they must reach staff. The next page says what is wrong.
        if (page.rows.length > 0) return page;
        throw error;
      }
      if (credentials) {
        const { username, password, reportTopic, commandTopic } = credentials;
        page.rows.push([vehicle.plate, vehicle.vin, username, password, reportTopic, commandTopic]);
      } else {
        page.kept++;
        if (!vehicle.report) page.keptUnused++;
      }
      page.nextCursor = vehicle.id;
    }
    return { ...page, nextCursor: undefined };
  }

  http.route(
    'POST /ops/vehicles/:id/credentials',
    async ({ params }) => {
      await changes.catchUp();
      const { id, imei } = requireInService(fleet.require(params.id));
      if (imei) throw staffRefusal(409, 'not_mqtt', 'A Teltonika box needs no broker password');
      return withBroker(() => link.issueCredentials(id));
    },
    CONFIDENTIAL,
  );

  http.route(
    'POST /ops/cities/:id/credentials',
    async ({ params, body: { cursor, replaceUnused } }) => {
      await changes.catchUp();
      const last = cursor && fleet.require(cursor);
      const waiting = fleet
        .inCityByPlate(cities.require(params.id).id)
        .filter((vehicle) => !vehicle.imei && (!last || comesBefore(last, vehicle)));
      const { rows, ...page } = await withBroker(() => issuePage(waiting, replaceUnused));
      const csv = (cursor ? '' : csvHeading(HEADINGS)) + csvLines(rows);
      return { ...page, csv, issued: rows.length };
    },
    CONFIDENTIAL,
  );
}

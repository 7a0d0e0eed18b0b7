import { z } from 'zod';
import type { StandIn } from '../stand-in';
import { createRider } from './rider';

const riderOptions = z.object({
  name: z.string().max(100).optional(),
  testCard: z.string().max(100).nullable().default('pm_card_visa'),
  referredByCode: z
    .string()
    .max(100)
    .regex(/^[^\0]*$/)
    .nullish(),
});

/** Ready-made riders and an administrator, for tests and the demo page. */
export function startPeople(): StandIn {
  return {
    attach(host) {
      const { server } = host;
      const { staff, signIns } = server.identity;
      host.route('POST /sandbox/riders', riderOptions, ({ input }) => createRider(server, input));
      host.route('POST /sandbox/staff', z.object({}), async () => {
        const { id } = await staff.createAdministrator('admin@lampo.example', 'Sandbox admin');
        // It never lapses, since skipping time would otherwise sign it out.
        return { token: await signIns.beginForStaff(id, null) };
      });
    },
  };
}

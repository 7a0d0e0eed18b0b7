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

const staffOptions = z.object({ role: z.enum(['admin', 'crew']).default('admin') });

/** Ready-made riders and staff, for tests and the demo page. */
export function startPeople(): StandIn {
  return {
    attach(host) {
      const { server } = host;
      const { staff, signIns } = server.identity;
      host.route('POST /sandbox/riders', riderOptions, ({ input }) => createRider(server, input));
      host.route('POST /sandbox/staff', staffOptions, async ({ input }) => {
        const { id } =
          input.role === 'admin'
            ? await staff.createAdministrator('admin@lampo.example', 'Sandbox admin')
            : await staff.reinstate({
                email: 'crew@lampo.example',
                name: 'Sandbox crew',
                role: 'crew',
              });
        // It never lapses, since skipping time would otherwise sign it out.
        return { token: await signIns.beginForStaff(id, null) };
      });
    },
  };
}

import { addMs, DAY_MS, refuse, REPEATABLE, type Platform } from '../../../platform';
import { readContact } from '../riders/contact';
import type { Staff } from '../staff/staff';
import { CODE_SENT, type OneTimeCodes } from './one-time-codes';
import type { SignIns } from './sign-ins';

const STAFF_SIGN_IN_MS = 7 * DAY_MS;

interface Needs {
  codes: OneTimeCodes;
  signIns: SignIns;
  staff: Staff;
}

export function addSignInRoutes({ http, clock }: Platform, { codes, signIns, staff }: Needs): void {
  http.route('POST /auth/otp', async ({ body, language, request: { ip }, requestKey }) => {
    await codes.send({ purpose: 'rider', contact: readContact(body), language, ip, requestKey });
    return CODE_SENT;
  });
  http.route('POST /auth/verify', async ({ body, language, requestKey }) => {
    const contact = readContact(body);
    await codes.redeem('rider', contact, body.code, requestKey);
    return signIns.beginForRider(contact, language);
  });
  http.route('POST /auth/sign-out', ({ sessionId }) => signIns.end(sessionId), REPEATABLE);

  http.route('POST /ops/auth/otp', async ({ body, language, request: { ip }, requestKey }) => {
    const contact = readContact(body);
    const withhold = !(await staff.findActive(contact.address));
    await codes.send({ purpose: 'staff', contact, language, ip, requestKey, withhold });
    return CODE_SENT;
  });
  http.route('POST /ops/auth/verify', async ({ body }) => {
    const contact = readContact(body);
    await codes.redeem('staff', contact, body.code);
    const member = await staff.findActive(contact.address);
    if (!member) throw refuse.code_wrong();
    return { token: await signIns.beginForStaff(member.id, addMs(clock.now(), STAFF_SIGN_IN_MS)) };
  });
  http.route('POST /ops/auth/sign-out', ({ sessionId }) => signIns.end(sessionId), REPEATABLE);
}

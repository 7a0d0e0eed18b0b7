import type { Language } from '@scooter/core';
import { Refusal, type Platform } from '../../platform';
import type { OneTimeCodes } from '../auth';
import { sendPage } from '../public-page';
import { findRider, readContact, type Contact } from '../riders';
import { deletionPage, type Step } from './page';

interface Needs {
  codes: OneTimeCodes;
  deleteRider: (userId: string) => Promise<void>;
}

interface Submission {
  typed: string;
  code: string | null;
  language: Language;
  ip: string;
}

/** For someone who no longer has the app. Google Play asks for such a page. */
export function addDeletionPage(platform: Platform, needs: Needs): void {
  platform.http.route('GET /delete-account', ({ query, language, reply }) =>
    sendPage(reply, deletionPage({ name: 'contact', typed: '' }, query.language ?? language)),
  );

  platform.http.route('POST /delete-account', async (call) => {
    const form = new URLSearchParams(call.body.toString());
    const language = call.query.language ?? call.language;
    const submission = {
      typed: form.get('contact') ?? '',
      code: form.get('code'),
      language,
      ip: call.request.ip,
    };
    const step = await advance(platform, needs, submission).catch((error: unknown) =>
      stepAfter(error, submission),
    );
    return sendPage(call.reply, deletionPage(step, language));
  });
}

async function advance(
  { db }: Platform,
  { codes, deleteRider }: Needs,
  { typed, code, language, ip }: Submission,
): Promise<Step> {
  const contact = toContact(typed);
  if (code === null) {
    await codes.send({ purpose: 'deletion', contact, language, ip });
    return { name: 'code', typed };
  }
  await codes.redeem('deletion', contact, code);
  const rider = await findRider(db, contact);
  if (!rider) return { name: 'noAccount' };
  await deleteRider(rider.id);
  return { name: 'deleted' };
}

function toContact(typed: string): Contact {
  return readContact(/[@\p{L}]/u.test(typed) ? { email: typed } : { phone: typed });
}

/** Only a mistyped code can be tried again. After anything else the visitor needs a new one. */
function stepAfter(error: unknown, { typed, language }: Submission): Step {
  if (!(error instanceof Refusal)) throw error;
  return {
    name: error.code === 'code_wrong' ? 'code' : 'contact',
    typed,
    problem: error.toBody(language).message,
  };
}

import { MAX_IMPORT_BYTES } from '@scooter/core/api';
import type { FastifyRequest } from 'fastify';
import { staffRefusal, type Refusal } from '../refusal';
import { readForm } from './form';

const ONE_FILE = { maxFiles: 1, maxFileBytes: MAX_IMPORT_BYTES, refuseUnreadable: notOneFile };

/** The body itself, or the file in it when it is a form, as a browser or `curl -F` sends one. */
export async function uploadedFile(request: FastifyRequest, body: Buffer): Promise<Buffer> {
  if (!request.isMultipart()) return body;
  const [file] = (await readForm(request, ONE_FILE)).files.values();
  if (!file) throw notOneFile();
  return file;
}

function notOneFile(): Refusal {
  return staffRefusal(
    400,
    'not_one_file',
    'A multipart/form-data body must be a form with exactly one file. Or send the file itself, with any other content type.',
  );
}

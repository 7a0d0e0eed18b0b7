import { MAX_IMPORT_BYTES } from '@scooter/core/api';
import type { FastifyRequest } from 'fastify';
import { type Refusal, staffRefusal, tooLarge } from '../../platform';

const LIMITS = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 20 };
/** Room for a form's own lines and fields around its file. */
const MAX_FORM_BYTES = MAX_IMPORT_BYTES + 64 * 1024;

/** The body itself, or the file in it when it is a form, as a browser or `curl -F` sends one. */
export async function uploadedFile(request: FastifyRequest, body: Buffer): Promise<Buffer> {
  if (!request.isMultipart()) return body;
  // The parser would read an oversized file to its end before saying so.
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge(MAX_IMPORT_BYTES);
  const [file] = await filesOf(request).catch((error: { code?: string }) => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge(MAX_IMPORT_BYTES) : notOneFile();
  });
  if (!file) throw notOneFile();
  return file;
}

async function filesOf(request: FastifyRequest): Promise<Buffer[]> {
  const files: Buffer[] = [];
  for await (const part of request.files({ limits: LIMITS })) files.push(await part.toBuffer());
  return files;
}

function notOneFile(): Refusal {
  return staffRefusal(
    400,
    'not_one_file',
    'A multipart/form-data body must be a form with exactly one file. Or send the file itself, with any other content type.',
  );
}

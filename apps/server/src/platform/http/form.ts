import type { FastifyRequest } from 'fastify';
import { refuse, tooLarge, type Refusal } from '../refusal';

export interface Form {
  /** By the name of their field. */
  files: Map<string, Buffer>;
  fields: URLSearchParams;
}

interface FormRules {
  maxFiles: number;
  maxFileBytes: number;
  /** For a body that is no form, is broken, or has too many parts. */
  refuseUnreadable?: () => Refusal;
}

const FIELD_LIMITS = { fields: 20, fieldSize: 200 };
/** Room for a form's own lines and fields around its files. */
const FRAME_BYTES = 64 * 1024;

/** Reads a multipart/form-data body. */
export async function readForm(request: FastifyRequest, rules: FormRules): Promise<Form> {
  const { maxFiles, maxFileBytes, refuseUnreadable = refuse.bad_request } = rules;
  // The parser would read an oversized file to its end before saying so.
  if (Number(request.headers['content-length']) > maxFiles * maxFileBytes + FRAME_BYTES)
    throw tooLarge(maxFileBytes);
  // The parser's errors for a broken body carry no status, and would pass for faults of ours.
  return readParts(request, rules).catch((error: { code?: string }) => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge(maxFileBytes) : refuseUnreadable();
  });
}

async function readParts(request: FastifyRequest, rules: FormRules): Promise<Form> {
  const limits = { ...FIELD_LIMITS, files: rules.maxFiles, fileSize: rules.maxFileBytes };
  const form: Form = { files: new Map(), fields: new URLSearchParams() };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'file') form.files.set(part.fieldname, await part.toBuffer());
    else form.fields.append(part.fieldname, String(part.value));
  }
  return form;
}

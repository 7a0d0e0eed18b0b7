import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { refuse, tooLarge } from '../refusal';
import { JSON_TYPE } from './failures';

const STATUS_BY_ERROR: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** Answers, in the API's own shape, what Node gave up reading. Its language is not known. */
export function refuseUnreadableRequest({ code }: { code: string }, socket: Socket): void {
  const status = STATUS_BY_ERROR[code] ?? 400;
  const refusal = status === 431 ? tooLarge(maxHeaderSize) : refuse.bad_request();
  const body = JSON.stringify(refusal.toBody('en'));
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    `content-type: ${JSON_TYPE}`,
    `content-length: ${Buffer.byteLength(body)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

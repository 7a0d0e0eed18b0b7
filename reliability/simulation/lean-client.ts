import { Client, type Reply } from '@scooter/sandbox/testing/client';
import { request } from 'undici';

const NO_HEADERS = new Headers();

/** The test client without `fetch`, whose streams cost a tenth of a long run. It reads only JSON. */
export class LeanClient extends Client {
  override async request<Body>(
    method: string,
    path: string,
    data?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply<Body>> {
    const { statusCode, body } = await request(this.url + path, {
      method,
      headers: { ...headers, authorization: `Bearer ${this.token}` },
      body: data instanceof Uint8Array ? data : JSON.stringify(data),
    });
    const json = JSON.parse((await body.text()) || 'null') as Reply<Body>['body'];
    return { status: statusCode, headers: NO_HEADERS, body: json };
  }
}

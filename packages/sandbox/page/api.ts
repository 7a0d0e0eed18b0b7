import { toHttpRequest } from '@scooter/core';
import type { EndpointKey, ErrorBody, RequestOf, ResponseOf } from '@scooter/core/api';
import axios from 'axios';

export async function call<K extends EndpointKey>(
  key: K,
  token?: string,
  request?: RequestOf<K>,
): Promise<ResponseOf<K>> {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return (await axios.request<ResponseOf<K>>({ ...toHttpRequest(key, request), headers })).data;
}

/** A POST to `/sandbox/<path>`, or a GET when there is no body. */
export async function sandbox<Answer>(path: string, data?: object): Promise<Answer> {
  return (
    await axios.request<Answer>({ method: data ? 'POST' : 'GET', url: `/sandbox/${path}`, data })
  ).data;
}

export const newStaffToken = async (role?: 'crew'): Promise<string> =>
  (await sandbox<{ token: string }>('staff', { role })).token;

export function messageOf(error: Error): string {
  return (axios.isAxiosError<ErrorBody>(error) && error.response?.data.message) || error.message;
}

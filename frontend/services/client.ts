import type { Page, RefusalReply } from '@equestrian/core/api/common';
import { MINUTE, SECOND } from '@equestrian/core/time/durations';
import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { SERVER_URL } from '../platform/serverAddress';
import { connection } from './connection';
import { Refusal, Unreachable } from './errors';
import { currentSession, expireSession } from './session';

const DEADLINE = 15 * SECOND;
/** Enough for 25 MB on a weak signal. */
export const FILE_DEADLINE = 5 * MINUTE;
const LARGEST_PAGE = 1000;

export const http = create({ baseURL: `${SERVER_URL}/api`, validateStatus: null });

export interface Call extends AxiosRequestConfig {
  /** In place of the session's token; null sends none. */
  token?: string | null;
  /** In milliseconds, for a file that needs longer than an ordinary call. */
  allow?: number;
}

/** A captive portal or a proxy answers too, but with a page of its own. */
function isFromOurServer({ status, headers, data, config }: AxiosResponse): boolean {
  const type = String(headers['content-type'] ?? '');
  if (type.includes('application/json')) return typeof data === 'object';
  if (status === 202 || status === 204) return !data;
  return status === 200 && config.responseType === 'arraybuffer' && !type.includes('text/html');
}

function refusalIn({ data }: AxiosResponse): RefusalReply | null {
  const reply = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
  return typeof reply?.code === 'string' && typeof reply.message === 'string' ? reply : null;
}

function goOffline(): never {
  connection.setState({ status: 'offline' });
  throw new Unreachable();
}

/** Resolves with the reply's body, or throws `Refusal` or `Unreachable`. */
export async function request<Reply>({
  token = currentSession()?.token,
  allow = DEADLINE,
  ...call
}: Call): Promise<Reply> {
  // axios's own time-out measures idle time on iOS, so a trickle of bytes would never trip it.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), allow);
  const headers = { ...call.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await http
    .request({ ...call, headers, signal: deadline.signal })
    .catch(goOffline)
    .finally(() => clearTimeout(timer));

  if (!isFromOurServer(response)) goOffline();
  if (response.status < 300) return response.data;
  const refusal = refusalIn(response) ?? goOffline();
  if (response.status === 401 && token) await expireSession(token);
  throw new Refusal(response.status, refusal);
}

const withBody =
  (method: string) =>
  <Reply = void>(url: string, data: unknown = {}, call?: Call): Promise<Reply> =>
    request({ ...call, method, url, data });

export const api = {
  get: <Reply>(url: string, params?: object): Promise<Reply> => request({ url, params }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: <Reply = void>(url: string): Promise<Reply> => request({ method: 'DELETE', url }),

  /** Every item of a list, however many pages it takes. */
  async list<Item>(url: string, params?: object): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page: Page<Item> = await request({ url, params: { ...params, limit: LARGEST_PAGE, cursor } });
      items.push(...page.items);
      cursor = page.next ?? undefined;
    } while (cursor);
    return items;
  },
};

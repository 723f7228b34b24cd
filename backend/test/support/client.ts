// Plain HTTP, so that API tests, browser tests and benchmarks all share it.
import { randomUUID } from 'node:crypto';

/** `send` returns { status, body }. The verbs return the body, and throw on a refusal. */
export function apiClient(origin, token?) {
  async function send(method, path, body?) {
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set('content-type', 'application/json');
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const isJsonReply = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, body: await (isJsonReply ? response.json() : response.text()) };
  }
  const verb = (method) => async (path, body?) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return {
    origin,
    token,
    send,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.org`;

export async function register(origin, { name = 'Sam Example', email = newEmail(), password = 'saddle soap 42' } = {}) {
  const { token, user } = await apiClient(origin).post('/auth/register', { name, email, password });
  return { ...apiClient(origin, token), id: user.id, name, email, password };
}

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else the text. */
  body: any;
}

export async function readAnswer(response: Response): Promise<Answer> {
  const { status, headers } = response;
  const text = await response.text();
  const isJson = text && headers.get('content-type')?.includes('json');
  return { status, headers, body: isJson ? JSON.parse(text) : text };
}

export interface ApiClient {
  call(method: string, path: string, body?: unknown): Promise<Answer>;
  /** The same caller, whose writes carry this Idempotency-Key. */
  withKey(key: string): ApiClient;
  upload(path: string, file: string | Buffer, type?: string, method?: string): Promise<Answer>;
  get(path: string): Promise<Answer>;
  post(path: string, body?: unknown): Promise<Answer>;
  put(path: string, body?: unknown): Promise<Answer>;
  patch(path: string, body?: unknown): Promise<Answer>;
  delete(path: string): Promise<Answer>;
}

export function apiClient(
  url: () => string,
  token?: string,
  more: Record<string, string> = {},
): ApiClient {
  async function send(
    method: string,
    path: string,
    body: string | Buffer | undefined,
    type: string,
  ) {
    const headers = {
      ...more,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': type }),
    };
    return readAnswer(await fetch(url() + path, { method, headers, body }));
  }
  const call = (method: string, path: string, body?: unknown) =>
    send(method, path, JSON.stringify(body), 'application/json');
  return {
    call,
    upload: (path, file, type = 'text/csv', method = 'POST') => send(method, path, file, type),
    withKey: (key: string) => apiClient(url, token, { 'idempotency-key': key }),
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

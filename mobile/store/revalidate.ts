import type { AxiosInstance, AxiosRequestConfig } from 'axios';

const KEPT_ANSWERS = 30;
const NOT_MODIFIED = 304;

/** The latest reads by address, oldest first. They stay in memory, and count only once the server has confirmed one. */
const held = new Map<string, { etag: string; data: unknown }>();

export const forgetReads = (): void => held.clear();

/** Makes a call. A read names the answer that it last had, so that an unchanged one is not sent again. */
export async function requestUnlessHeld<Answer>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<Answer> {
  if ((config.method ?? 'GET') !== 'GET' || config.responseType)
    return (await http.request<Answer>(config)).data;
  const address = http.getUri(config);
  const last = held.get(address);
  held.delete(address);
  const response = await http.request<Answer>({
    ...config,
    headers: { ...config.headers, ...(last && { 'If-None-Match': last.etag }) },
    validateStatus: (status) => status === 200 || (status === NOT_MODIFIED && last !== undefined),
  });
  const data = response.status === NOT_MODIFIED ? (last?.data as Answer) : response.data;
  const etag: unknown = response.headers.etag;
  if (typeof etag === 'string') held.set(address, { etag, data });
  const [oldest] = held.keys();
  if (oldest && held.size > KEPT_ANSWERS) held.delete(oldest);
  return data;
}

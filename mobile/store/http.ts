import { signInSchema, type SignIn } from '@yardline/domain/account';
import { AxiosError, create, isAxiosError, isCancel, type AxiosInstance, type AxiosResponse } from 'axios';
import { failureOf } from './failure';

export interface Session {
  user_id: string;
  access_token: string;
  refresh_token: string;
}

export interface HttpOptions {
  /** Change it later with the client's `defaults.baseURL`. */
  baseUrl: string;
  getSession: () => Session | null;
  onRefreshed: (signIn: SignIn) => void;
  /** The server refused the refresh token. */
  onExpired: () => void;
  onReachable?: (reachable: boolean) => void;
  onServerTime?: (epochMs: number) => void;
}

const TIMEOUT_MS = 60_000;

const notOurServer = (): AxiosError => new AxiosError('Not our server', AxiosError.ERR_NETWORK);

const hasType = (response: AxiosResponse, type: string): boolean =>
  String(response.headers['content-type']).includes(type);

/** A download's error body arrives as bytes, so it has to be parsed here. */
async function readApiError(response: AxiosResponse): Promise<void> {
  const { responseType } = response.config;
  if (!hasType(response, 'json')) return;
  if (responseType === 'arraybuffer') response.data = JSON.parse(new TextDecoder().decode(response.data));
  if (responseType === 'blob') response.data = JSON.parse(await (response.data as Blob).text());
}

/** A client without the token. It reports whether the server is reachable, and the server's time. */
function createBaseClient({ baseUrl, onReachable, onServerTime }: HttpOptions): AxiosInstance {
  const baseClient = create({ baseURL: baseUrl, timeout: TIMEOUT_MS });
  baseClient.interceptors.response.use((response) => {
    // The API never answers with a page; a captive portal does.
    if (hasType(response, 'text/html')) throw notOurServer();
    return response;
  });
  baseClient.interceptors.response.use(
    (response) => {
      // An image may come from the browser's cache, which says nothing about now.
      if (!hasType(response, 'json')) return response;
      onReachable?.(true);
      const serverTime = Date.parse(String(response.headers.date));
      if (!Number.isNaN(serverTime)) onServerTime?.(serverTime);
      return response;
    },
    async (error: unknown) => {
      if (isAxiosError(error) && error.response) await readApiError(error.response);
      if (!isCancel(error)) onReachable?.(failureOf(error).code !== 'unreachable');
      throw error;
    },
  );
  return baseClient;
}

/** The API client: adds the token, and answers a 401 with one refresh that parallel calls share. */
export function createHttp(options: HttpOptions): AxiosInstance {
  const { getSession, onRefreshed, onExpired } = options;
  const baseClient = createBaseClient(options);
  const http = createBaseClient(options);
  let refreshing: Promise<void> | undefined;

  async function refresh({ refresh_token }: Session): Promise<void> {
    const isCurrent = (): boolean => getSession()?.refresh_token === refresh_token;
    try {
      const { baseURL } = http.defaults;
      const { data } = await baseClient.post<unknown>('/auth/refresh', { refresh_token }, { baseURL });
      const signIn = signInSchema.safeParse(data).data;
      if (!signIn) throw notOurServer();
      if (isCurrent()) onRefreshed(signIn);
    } catch (error) {
      if (failureOf(error).code !== 'unauthenticated') throw error;
      if (isCurrent()) onExpired();
    }
  }

  const sentAs = new WeakMap<object, Session>();

  http.interceptors.request.use((config) => {
    const session = getSession();
    if (session && !config.url?.startsWith('/auth/')) {
      config.headers.Authorization = `Bearer ${session.access_token}`;
      sentAs.set(config, session);
    }
    return config;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    const session = config && sentAs.get(config);
    if (!config || !session || failureOf(error).code !== 'unauthenticated') throw error;
    if (getSession()?.access_token === session.access_token) {
      refreshing ??= refresh(session).finally(() => (refreshing = undefined));
      await refreshing;
    }
    const renewed = getSession();
    // One user's call is never sent again as the next user.
    if (renewed?.user_id !== session.user_id) throw error;
    config.headers.Authorization = `Bearer ${renewed.access_token}`;
    return baseClient.request(config);
  });

  return http;
}

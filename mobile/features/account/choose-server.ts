import axios from 'axios';
import { serverChosen } from '@/store/server-link';
import { endSession, persistor, setOnline, store } from '@/store/store';

const TIMEOUT_MS = 15_000;

/** Not through the app's client, which would send its token along. */
async function answers(url: string): Promise<boolean> {
  const answer = await axios
    .get<{ status?: unknown } | null>('/health', { baseURL: url, timeout: TIMEOUT_MS })
    .catch(() => null);
  return answer?.data?.status === 'ok';
}

/** Makes this the app's server, if a server answers there. */
export async function chooseServer(url: string): Promise<void> {
  if (!(await answers(url))) {
    const hint = url.startsWith('http:') ? ' A phone may refuse an address without HTTPS.' : '';
    throw new Error(`No Yardline server answers at ${url}. Check the address and your connection.${hint}`);
  }
  // A build with a fixed address may have left a session, whose tokens are not for this server.
  if (store.getState().auth.session) await endSession({ expired: false });
  store.dispatch(serverChosen(url));
  setOnline(true);
  await persistor.flush();
}

import type { SignIn } from '@yardline/domain/account';
import { api } from '@/store/api';
import { signedIn } from '@/store/auth';
import { organisationReached } from '@/store/server-link';
import { endSession, http, persistor, selectServerUrl, store } from '@/store/store';
import { keepWorkForItsServer } from './unsent-work';

export async function signOut(): Promise<void> {
  const refresh_token = store.getState().auth.session?.refresh_token;
  // Signing out works offline too: the token is forgotten here, and expires on the server.
  http.post('/auth/logout', { refresh_token }).catch(() => undefined);
  await endSession({ expired: false });
}

export async function startSession(signIn: SignIn): Promise<void> {
  const orgId = signIn.user.org_id;
  await keepWorkForItsServer(orgId);
  store.dispatch(organisationReached({ orgId, url: selectServerUrl(store.getState()) }));
  if (store.getState().auth.session) await signOut();
  // An answer that was under way at the last sign-out must not reach this user.
  store.dispatch(api.util.resetApiState());
  store.dispatch(signedIn(signIn));
  await persistor.flush();
}

import { renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import path from 'node:path';
import { signedIn } from '@/store/auth';
import { endSession, persistor, setOnline, store } from '@/store/store';
import { profileOf, signInOf } from './records';
import { standIn } from './stand-in';

/** Leaves the store as it is just after this user (a role, a profile, or null for nobody) has signed in. */
export async function signInAs(user) {
  while (!persistor.getState().bootstrapped) await new Promise((resolve) => setTimeout(resolve, 1));
  await endSession({ expired: false });
  setOnline(true);
  if (!user) return;
  const profile = typeof user === 'string' ? profileOf(user) : user;
  standIn.on('GET /me', profile);
  store.dispatch(signedIn(signInOf(profile)));
}

export const routes = () => getMockContext(path.join(__dirname, '../app'));

/** The whole app, with its real routes and store, opened at an address by whoever is signed in. */
export async function renderApp(location) {
  await renderAsync(<ExpoRoot context={routes()} location={location} />);
}

export async function openApp(location, user = 'admin') {
  await signInAs(user);
  await renderApp(location);
}

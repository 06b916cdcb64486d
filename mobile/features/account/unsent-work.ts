import AsyncStorage from '@react-native-async-storage/async-storage';
import { confirm } from '@/components/dialog';
import { ENTRY_KEY_PREFIX } from '@/outbox/ports';
import { selectServerUrl, store } from '@/store/store';

/** Searches the raw text, since the outbox shows nothing before a sign-in. Every entry names its organisation. */
async function holdsWorkOf(orgId: string): Promise<boolean> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ENTRY_KEY_PREFIX));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.some((text) => text?.includes(orgId));
}

/**
 * A queue is sent only for its own organisation, so another server never gets it. A server restored from a
 * backup has the same organisations, though, and only the user knows whether it is the real one or a copy.
 */
export async function keepWorkForItsServer(orgId: string): Promise<void> {
  const state = store.getState();
  const [before, now] = [state.serverLink.urlByOrg[orgId], selectServerUrl(state)];
  if (!before || before === now || !(await holdsWorkOf(orgId))) return;
  const hasMoved = await confirm({
    title: 'Has your server moved?',
    message: `This device holds unsent work for ${before}. If you go on, it is sent to ${now} instead.`,
    confirmLabel: 'It has moved',
  });
  if (!hasMoved) throw new Error(`Sign in at ${before} first, and send or discard what is waiting there.`);
}

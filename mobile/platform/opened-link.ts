import { useLinkingURL } from 'expo-linking';

/** The route that the latest link from outside the app asked for. */
export function useOpenedRoute(): string | undefined {
  return useLinkingURL()?.replace(/^yardline:\/+/, '/');
}

import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];

/** The server that this build was made for. Without one, the user names it at sign-in. */
export const FIXED_API_URL: string | null =
  typeof configured === 'string' && configured ? configured.replace(/\/$/, '') : null;

/** Under Expo's development server, ours is taken to run beside it until the user names another. */
export const DEFAULT_API_URL: string | null = developmentHost ? `http://${developmentHost}:4000` : null;

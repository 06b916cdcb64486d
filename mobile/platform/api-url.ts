import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** Without the API_URL setting, the server is taken to run beside Expo's development server. */
export const API_URL =
  typeof configured === 'string' ? configured.replace(/\/$/, '') : `http://${developmentHost}:4000`;

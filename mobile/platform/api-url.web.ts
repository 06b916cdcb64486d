export const FIXED_API_URL = window.location.origin;
export const DEFAULT_API_URL = null;

// Expo inlines EXPO_PUBLIC_ variables at build time; app.config.js validates them.
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
export const BUGSNAG_API_KEY = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;

export const REQUEST_TIMEOUT_MS = 15000;

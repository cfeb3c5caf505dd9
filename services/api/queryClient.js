import {QueryClient} from '@tanstack/react-query';

export const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 10000;

// A timeout has already taken 15 s, so the screen offers Retry instead.
function shouldRetry(failureCount, error) {
  return failureCount < 1 && error.isTransient && error.code !== 'timeout';
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetry},
    // An offline write fails with its message; the default mode would pause it without feedback.
    mutations: {networkMode: 'always'},
  },
});

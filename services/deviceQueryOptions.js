/** Options of a query that reads the phone's own state: it runs offline and is never reused. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: 0,
  gcTime: 0,
  meta: {isPersisted: false},
};

/**
 * A failed API request. `code` is the server's error code, or `network`, `timeout` or `internal`
 * when the server sent none. `status` is undefined without a response. `message` is for users.
 */
export class ApiError extends Error {
  constructor({code, message, status, ...details}) {
    super(message);
    Object.assign(this, {name: 'ApiError', code, status}, details);
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }
}

/** Whether the user may no longer see the resource, so that its cached copy must go too. */
export function isAccessLost(error) {
  return error?.status === 403 || error?.status === 404;
}

/** Converts an axios error. */
export function toApiError({code, response}) {
  if (code === 'ETIMEDOUT') {
    return new ApiError({code: 'timeout', message: 'The server took too long to answer.'});
  }
  if (!response) {
    return new ApiError({code: 'network', message: "Can't reach server, try again"});
  }
  // A proxy in front of the server answers with a body of its own.
  const body = response.data?.code
    ? response.data
    : {code: 'internal', message: 'Something went wrong. Try again.'};
  return new ApiError({...body, status: response.status});
}

import {create as createAxios, isCancel} from 'axios';

import {REQUEST_TIMEOUT_MS} from '../../config';
import {signOut, useAuthenticationStore} from '../../stores/authentication';
import {useCaptureStore} from '../../stores/capture';
import {toApiError} from './errors';

/** JSON client of the API. A request resolves with the response body and rejects with an ApiError. */
export const apiClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  // Serializes arrays as OpenAPI's default form style: status=a&status=b.
  paramsSerializer: {indexes: null},
  transitional: {clarifyTimeoutError: true},
});

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of `path`, for transfers that bypass axios. */
export function getApiUrl(path, params) {
  return apiClient.getUri({url: path, params});
}

export function getAuthorizationHeaders() {
  const {token} = useAuthenticationStore.getState();
  return token ? {Authorization: `Bearer ${token}`} : {};
}

function isCurrentTokenRejected({response, config}) {
  const {Authorization} = getAuthorizationHeaders();
  return (
    response?.status === 401 &&
    Authorization !== undefined &&
    Authorization === config.headers.Authorization
  );
}

apiClient.interceptors.request.use(request => {
  request.headers.set(getAuthorizationHeaders());
  return request;
});

apiClient.interceptors.response.use(
  response => response.data,
  async error => {
    if (isCancel(error)) {
      throw error;
    }
    // Signing out would stop an unattended camera, so it waits for the first request after Stop.
    if (isCurrentTokenRejected(error) && !useCaptureStore.getState().activeUploadId) {
      await signOut({hasExpired: true});
    }
    throw toApiError(error);
  },
);

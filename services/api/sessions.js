import {apiClient, getApiUrl, getAuthorizationHeaders} from './client';
import {toApiError} from './errors';

/** @import {Session} from './schema' */

/** @returns {Promise<Session>} */
export function createSession(matchId, body) {
  return apiClient.post(`/matches/${matchId}/sessions`, body);
}

/** @returns {Promise<Session>} */
export function getSession(sessionId) {
  return apiClient.get(`/sessions/${sessionId}`);
}

export function setSessionState(sessionId, state) {
  return apiClient.patch(`/sessions/${sessionId}`, {state});
}

export function finishSession(sessionId, chunkCount) {
  return apiClient.post(`/sessions/${sessionId}/finish`, {chunkCount});
}

export function deleteSession(sessionId) {
  return apiClient.delete(`/sessions/${sessionId}`);
}

/** Returns the URL and headers of a chunk request. The file system sends it, because axios buffers bodies. */
export function createChunkRequest(sessionId, chunkIndex, params) {
  return {
    url: getApiUrl(`/sessions/${sessionId}/chunks/${chunkIndex}`, params),
    headers: {...getAuthorizationHeaders(), 'Content-Type': 'application/octet-stream'},
  };
}

/** Returns the JSON `body` of a chunk response, or throws its ApiError. */
export function parseChunkResponse({status, body}) {
  let data;
  try {
    data = JSON.parse(body);
  } catch {
    // A captive portal or a proxy answered, so the chunk did not reach the API.
    throw toApiError({});
  }
  if (status >= 400) {
    throw toApiError({response: {status, data}});
  }
  return data;
}

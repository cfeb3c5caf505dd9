const PROCESSING_DELAY_MS = 3000;

const createError = (status, code, details) => ({status, body: {code, message: code, ...details}});

/**
 * Creates an in-memory stand-in for the session, chunk and match status routes of openapi.yaml.
 * A finished session's match is `processing`, and `ready` after PROCESSING_DELAY_MS.
 */
export function createInMemoryServer() {
  const matches = new Map();
  const sessions = new Map();

  const findSession = matchId => [...sessions.values()].find(item => item.matchId === matchId);

  function getMatchStatus(matchId) {
    const session = findSession(matchId);
    if (!session || session.state === 'idle') {
      return 'scheduled';
    }
    if (session.state === 'uploaded') {
      return Date.now() - session.finishedAt < PROCESSING_DELAY_MS ? 'processing' : 'ready';
    }
    return session.kind === 'live' && session.state !== 'ended' ? 'live' : 'uploading';
  }

  function getMatch(match) {
    const sessionId = findSession(match.id)?.id ?? null;
    return {status: 200, body: {...match, sessionId, status: getMatchStatus(match.id)}};
  }

  function getSession({id, matchId, kind, state, chunks}) {
    let chunkCount = 0;
    while (chunks[chunkCount]) {
      chunkCount++;
    }
    const scorerToken = kind === 'upload' || state === 'uploaded' ? null : `scorer-${id}`;
    const serverTime = new Date().toISOString();
    return {status: 200, body: {id, matchId, kind, state, chunkCount, scorerToken, serverTime}};
  }

  function createMatch({body}) {
    matches.set(body.id, matches.get(body.id) ?? body);
    return {...getMatch(body), status: 201};
  }

  function deleteMatch(match) {
    matches.delete(match.id);
    sessions.delete(findSession(match.id)?.id);
    return {status: 204};
  }

  function createSession(match, {body: {id, kind, state = 'idle'}}) {
    const previous = findSession(match.id);
    if (previous?.id !== id) {
      if (previous?.chunks.length > 0) {
        return createError(409, 'match_has_video');
      }
      sessions.delete(previous?.id);
      sessions.set(id, {id, matchId: match.id, kind, state, chunks: []});
    }
    return {...getSession(sessions.get(id)), status: 201};
  }

  function updateSession(session, {body}) {
    if (!['ended', 'uploaded'].includes(session.state)) {
      session.state = body.state;
    }
    return getSession(session);
  }

  function discardSession(session) {
    if (session.state === 'uploaded') {
      return createError(409, 'session_finished');
    }
    sessions.delete(session.id);
    return {status: 204};
  }

  function putChunk(session, {chunkIndex, query, body}) {
    const storedChunk = session.chunks[chunkIndex];
    if (storedChunk && !storedChunk.bytes.equals(body)) {
      return createError(409, 'chunk_conflict');
    }
    if (!storedChunk && session.state === 'uploaded') {
      return createError(409, 'session_finished');
    }
    session.chunks[chunkIndex] = {
      bytes: body,
      fileIndex: Number(query.get('fileIndex')),
      isFileEnd: query.get('isFileEnd') === 'true',
      capturedAt: query.get('capturedAt'),
    };
    return {status: 200, body: {index: chunkIndex, byteCount: body.length}};
  }

  function finishSession(session, {body}) {
    const indexes = Array.from({length: body.chunkCount}, (_, index) => index);
    const missingChunks = indexes.filter(index => !session.chunks[index]);
    if (missingChunks.length > 0) {
      return createError(409, 'missing_chunks', {missingChunks});
    }
    session.state = 'uploaded';
    session.finishedAt ??= Date.now();
    return getSession(session);
  }

  const resourceHandlers = {
    'GET matches': getMatch,
    'DELETE matches': deleteMatch,
    'POST matches/sessions': createSession,
    'GET sessions': getSession,
    'PATCH sessions': updateSession,
    'DELETE sessions': discardSession,
    'PUT sessions/chunks': putChunk,
    'POST sessions/finish': finishSession,
  };

  return {
    matches,
    sessions,

    /** Answers a request with `{status, body}`. A chunk's `body` is a Buffer; any other is an object. */
    handleRequest({method, url, body}) {
      const {pathname, searchParams: query} = new URL(url);
      if (method === 'POST' && pathname === '/matches') {
        return createMatch({body});
      }
      const [, collection, id, action, chunkIndex] = pathname.split('/');
      const handle = resourceHandlers[`${method} ${collection}${action ? `/${action}` : ''}`];
      const resource = {matches, sessions}[collection]?.get(id);
      return handle && resource
        ? handle(resource, {body, query, chunkIndex: Number(chunkIndex)})
        : createError(404, 'not_found');
    },
  };
}

import {toApiError} from '../../../services/api/errors';

test.each([
  ['a timeout', {code: 'ETIMEDOUT'}, 'timeout'],
  ['no response', {}, 'network'],
  ['a proxy’s error page', {response: {status: 502, data: '<html>'}}, 'internal'],
  ['a rate limit', {response: {status: 429, data: {code: 'rate_limited'}}}, 'rate_limited'],
])('%s is transient', (name, axiosError, code) => {
  expect(toApiError(axiosError)).toMatchObject({code, isTransient: true});
});

test('a refusal is not transient', () => {
  const response = {status: 409, data: {code: 'jersey_used', message: 'Jersey already used'}};
  expect(toApiError({response}).isTransient).toBe(false);
});

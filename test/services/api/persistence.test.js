import {persistOptions} from '../../../services/api/persistence';

test.each([
  ['keeps a query whose refresh failed', {state: {data: [], error: {status: 503}}}, true],
  [
    'drops a query that the user may no longer see',
    {state: {data: [], error: {status: 404}}},
    false,
  ],
  ['drops a query that opts out', {state: {data: []}, meta: {isPersisted: false}}, false],
])('%s', (name, query, expected) => {
  expect(persistOptions.dehydrateOptions.shouldDehydrateQuery(query)).toBe(expected);
});

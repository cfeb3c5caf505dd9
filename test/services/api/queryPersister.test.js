import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import {createQueryPersister} from '../../../services/api/queryPersister';

const MAX_AGE_MS = 24 * 60 * 60 * 1000;

let persister;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  persister = createQueryPersister(AsyncStorage, MAX_AGE_MS);
});

function createQuery(queryHash, {data = 'data', ageMs = 0, ...state} = {}) {
  return {queryHash, state: {data, dataUpdatedAt: Date.now() - ageMs, ...state}};
}

const createRallyList = (name, ageMs) => createQuery(name, {data: 'a'.repeat(1000000), ageMs});

async function saveQueries(queries) {
  persister.persistClient({clientState: {queries}});
  await jest.runAllTimersAsync();
}

async function restoreQueries() {
  persister = createQueryPersister(AsyncStorage, MAX_AGE_MS);
  return (await persister.restoreClient()).clientState.queries;
}

const restoreHashes = async () => (await restoreQueries()).map(query => query.queryHash).sort();

test('writes only the queries that changed', async () => {
  const teams = createQuery('teams');
  await saveQueries([teams, createQuery('score', {data: 1})]);
  AsyncStorage.setItem.mockClear();

  await saveQueries([teams, createQuery('score', {data: 2})]);

  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['query:score']);
});

test('evicts the oldest large query, and no small one', async () => {
  const rallyLists = [1, 2, 3, 4].map(ageMs => createRallyList(`rallies${ageMs}`, ageMs));

  await saveQueries([createQuery('teams', {ageMs: 5}), ...rallyLists]);

  expect(await restoreHashes()).toEqual(['rallies1', 'rallies2', 'rallies3', 'teams']);
});

test('stays within Android’s limits for any sizes and characters', async () => {
  const text = fc
    .tuple(fc.constantFrom('a', 'é', '排', '"'), fc.nat(15), fc.constantFrom(6000, 100000))
    .map(([character, unitCount, unit]) => character.repeat(unitCount * unit));
  const property = fc.asyncProperty(fc.array(text, {minLength: 8}), async texts => {
    await saveQueries(texts.map((data, index) => createQuery(`query${index}`, {data})));

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCounts = entries.map(([, value]) => new TextEncoder().encode(value).length);
    expect(Math.max(...byteCounts)).toBeLessThan(2000000);
    expect(byteCounts.reduce((sum, count) => sum + count, 0)).toBeLessThan(5000000);
  });
  await fc.assert(property, {seed: 1, numRuns: 10});
});

test('restores the data of a failed refresh without its error', async () => {
  await saveQueries([createQuery('teams', {status: 'error', error: new Error('network')})]);

  expect(await restoreQueries()).toMatchObject([{state: {data: 'data', error: null}}]);
});

test('does not restore an expired query', async () => {
  await saveQueries([createQuery('teams')]);
  jest.advanceTimersByTime(MAX_AGE_MS);

  expect(await restoreHashes()).toEqual([]);
});

test('renews a query that was refetched unchanged', async () => {
  await saveQueries([createQuery('teams')]);
  jest.advanceTimersByTime(MAX_AGE_MS);

  await saveQueries([createQuery('teams')]);

  expect(await restoreHashes()).toEqual(['teams']);
});

test('repeats a failed write at the next save', async () => {
  const teams = createQuery('teams');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await saveQueries([teams]);

  await saveQueries([teams]);

  expect(await restoreHashes()).toEqual(['teams']);
});

describe('removal', () => {
  beforeEach(() => saveQueries([createQuery('teams')]));

  test('keeps the upload queue', async () => {
    await AsyncStorage.setItem('upload:1', '{}');

    await persister.removeClient();

    expect(await AsyncStorage.getAllKeys()).toEqual(['upload:1']);
  });

  test('cancels a pending save', async () => {
    persister.persistClient({clientState: {queries: [createQuery('players')]}});

    await persister.removeClient();
    await jest.runAllTimersAsync();

    expect(await restoreHashes()).toEqual([]);
  });

  test('cancels a restore in progress', async () => {
    const restoration = persister.restoreClient();

    await persister.removeClient();

    expect(await restoration).toBeUndefined();
  });
});

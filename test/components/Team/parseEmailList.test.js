import {parseEmailList} from '../../../components/Team/Members/parseEmailList';

test('reads a To line, a column and repeats as distinct addresses', () => {
  const text =
    '"Okafor, Pat J." <Pat@Example.com>; sam@example.com\nmailto:lee@example.com, pat@example.com.';

  expect(parseEmailList(text)).toEqual({
    emails: ['pat@example.com', 'sam@example.com', 'lee@example.com'],
    invalidEntries: [],
  });
});

test('reports mistyped addresses instead of dropping them', () => {
  expect(parseEmailList('pat@example, sam.example.com').invalidEntries).toEqual([
    'pat@example',
    'sam.example.com',
  ]);
});

import {getExportFileName} from '../../../components/ScoreSheet/exportFileName';

const date = new Date(2027, 0, 2, 18);

test('names the date, opponent and set', () => {
  expect(getExportFileName({date, opponent: 'Łódź'}, 2, 'pdf')).toBe(
    '2027-01-02 vs Łódź, set 2.pdf',
  );
});

test('removes the path separator from a pair’s name', () => {
  expect(getExportFileName({date, opponent: 'Ito / Marsh'}, null, 'csv')).toBe(
    '2027-01-02 vs Ito Marsh.csv',
  );
});

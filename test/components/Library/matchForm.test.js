import {toFormatValues, toMatchBody} from '../../../components/Library/matchForm';
import {DEFAULT_FORMATS} from '../../../constants/volleyball';

function createValues(formatChanges) {
  return {
    opponent: ' Eastlake ',
    date: new Date('2027-01-08T19:00:00Z'),
    location: '',
    discipline: 'beach',
    format: {...toFormatValues(DEFAULT_FORMATS.beach), ...formatChanges},
  };
}

test('converts typed values to the API’s types', () => {
  expect(toMatchBody(createValues())).toEqual({
    opponent: 'Eastlake',
    date: '2027-01-08T19:00:00.000Z',
    location: '',
    discipline: 'beach',
    format: DEFAULT_FORMATS.beach,
  });
});

test('rejects a point cap below the set target', () => {
  expect(() => toMatchBody(createValues({pointCap: '20'}))).toThrow('Leave the cap empty');
});

test('rejects an empty set target', () => {
  expect(() => toMatchBody(createValues({setTarget: ''}))).toThrow('between 5 and 50');
});

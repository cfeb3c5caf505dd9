import {z} from 'zod';

import {createIntegerSchema} from '../../Common/schemas';

const MAX_POINTS = 99;
const MAX_SET_COUNT = 5;

const pointsSchema = createIntegerSchema(0, MAX_POINTS, `Enter both scores, 0 to ${MAX_POINTS}`);

const isBlank = row => `${row.pointsHome}${row.pointsAway}`.trim() === '';

const setSchema = z
  .object({setNo: z.number(), pointsHome: pointsSchema, pointsAway: pointsSchema})
  .refine(set => set.pointsHome !== set.pointsAway, {
    path: ['pointsAway'],
    message: 'A set can’t end in a tie',
  });

/** Its output has only the sets that were filled in. */
export const setScoresSchema = z.object({
  sets: z
    .array(z.preprocess(row => (isBlank(row) ? null : row), setSchema.nullable()))
    .transform(sets => sets.filter(Boolean)),
});

/** Returns a row for each possible set. Only those that were played to their end are filled in. */
export function getSetScoreValues(match) {
  const setCount = Math.min(MAX_SET_COUNT, Math.max(match.format.bestOf, match.sets.length));
  const sets = Array.from({length: setCount}, (_, index) => {
    const setNo = index + 1;
    const known = match.sets.find(set => set.setNo === setNo && set.isComplete);
    return {
      setNo,
      pointsHome: String(known?.pointsHome ?? ''),
      pointsAway: String(known?.pointsAway ?? ''),
    };
  });
  return {sets};
}

/** Returns the numbers of the sets that had a score in `initialValues` and are not in `savedSets`. */
export function listClearedSetNos(initialValues, savedSets) {
  return initialValues.sets
    .filter(row => !isBlank(row) && !savedSets.some(set => set.setNo === row.setNo))
    .map(row => row.setNo);
}

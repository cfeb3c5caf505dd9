import {zodResolver} from '@hookform/resolvers/zod';
import {startOfMinute} from 'date-fns';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {DEFAULT_FORMATS} from '../../constants/volleyball';
import {createIntegerSchema, createTextSchema} from '../Common/schemas';

const CAP_MESSAGE = 'Leave the cap empty, or enter a number from the set target to 99';
const setTargetSchema = createIntegerSchema(5, 50, 'A set goes to between 5 and 50 points');

const formatSchema = z
  .object({
    bestOf: z.literal([3, 5]),
    setTarget: setTargetSchema,
    decidingSetTarget: setTargetSchema,
    pointCap: z
      .string()
      .trim()
      .regex(/^\d{0,2}$/, CAP_MESSAGE)
      .transform(text => (text ? Number(text) : null)),
  })
  .refine(
    ({pointCap, setTarget, decidingSetTarget}) =>
      pointCap === null || pointCap >= Math.max(setTarget, decidingSetTarget),
    {path: ['pointCap'], message: CAP_MESSAGE},
  );

const matchSchema = z.object({
  opponent: createTextSchema('Enter the opponent’s name', 100),
  date: z.date().transform(date => date.toISOString()),
  location: z.string().trim().max(200, 'Use 200 characters or fewer'),
  discipline: z.enum(['indoor', 'beach']),
  format: formatSchema,
});

/** Converts the API's match format to the text that its inputs hold. */
export function toFormatValues({bestOf, setTarget, decidingSetTarget, pointCap}) {
  return {
    bestOf,
    setTarget: String(setTarget),
    decidingSetTarget: String(decidingSetTarget),
    pointCap: String(pointCap ?? ''),
  };
}

/** The form of `MatchFields`. `source` is the match to edit, or the team of a new match. */
export function useMatchForm(source) {
  const {
    opponent = '',
    date = startOfMinute(new Date()),
    location = '',
    discipline = 'indoor',
    format = DEFAULT_FORMATS[discipline],
  } = source ?? {};
  return useForm({
    resolver: zodResolver(matchSchema, undefined, {raw: true}),
    defaultValues: {
      opponent,
      date: new Date(date),
      location,
      discipline,
      format: toFormatValues(format),
    },
  });
}

/** Converts the form's valid `values` to the fields that creating and editing a match share. */
export function toMatchBody(values) {
  return matchSchema.parse(values);
}

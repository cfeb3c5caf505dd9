import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {createTextSchema} from '../../Common/schemas';
import {getSeasonLabel} from '../seasonLabels';

export const teamSchema = z.object({
  name: createTextSchema('Enter the team’s name'),
  discipline: z.enum(['indoor', 'beach']),
  season: createTextSchema('Enter a season, like 2026–27', 40),
});

/** The form of `TeamFields`, for a new team or an existing one. */
export function useTeamForm({
  name = '',
  discipline = 'indoor',
  season = getSeasonLabel(new Date()),
} = {}) {
  return useForm({resolver: zodResolver(teamSchema), defaultValues: {name, discipline, season}});
}

import {differenceInCalendarDays, format} from 'date-fns';

import {isUpcoming} from '../../services/api/filterMatches';

export const UPCOMING_TITLE = 'Upcoming';

function getSectionTitle(match, now) {
  const ageInDays = differenceInCalendarDays(now, match.date);
  if (isUpcoming(match, now)) {
    return UPCOMING_TITLE;
  }
  return Math.abs(ageInDays) < 7 ? 'This week' : format(match.date, 'MMMM yyyy');
}

/** Groups `matches`, newest first, into a SectionList's sections. Upcoming games lead, soonest first. */
export function groupMatches(matches, now = new Date()) {
  const matchesByTitle = new Map([[UPCOMING_TITLE, []]]);
  for (const match of matches) {
    const title = getSectionTitle(match, now);
    matchesByTitle.set(title, [...(matchesByTitle.get(title) ?? []), match]);
  }
  matchesByTitle.get(UPCOMING_TITLE).reverse();
  return Array.from(matchesByTitle, ([title, data]) => ({key: title, title, data})).filter(
    section => section.data.length > 0,
  );
}

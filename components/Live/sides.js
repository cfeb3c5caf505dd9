import {colors, sideColors} from '../../constants/theme';

/** Each side's colors, and the keys of its name in a match and of its counts in a scoreboard. */
export const SIDE_DETAILS = {
  home: {
    side: 'home',
    label: 'Home',
    nameKey: 'teamName',
    pointsKey: 'pointsHome',
    setsKey: 'setsHome',
    ...sideColors.home,
    accent: colors.accentText,
  },
  away: {
    side: 'away',
    label: 'Away',
    nameKey: 'opponent',
    pointsKey: 'pointsAway',
    setsKey: 'setsAway',
    ...sideColors.away,
    accent: colors.away,
  },
};

export const SIDES = [SIDE_DETAILS.home, SIDE_DETAILS.away];

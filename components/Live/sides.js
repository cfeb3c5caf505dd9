import {colors} from '../../constants/theme';

/** Each side's colors, and the keys of its name in a match and of its counts in a scoreboard. */
export const SIDE_DETAILS = {
  home: {
    side: 'home',
    label: 'Home',
    nameKey: 'teamName',
    pointsKey: 'pointsHome',
    setsKey: 'setsHome',
    fill: colors.accentFill,
    text: colors.textPrimary,
    accent: colors.accentText,
  },
  away: {
    side: 'away',
    label: 'Away',
    nameKey: 'opponent',
    pointsKey: 'pointsAway',
    setsKey: 'setsAway',
    fill: colors.away,
    text: colors.background,
    accent: colors.away,
  },
};

export const SIDES = [SIDE_DETAILS.home, SIDE_DETAILS.away];

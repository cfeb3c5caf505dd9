export const LONG_TEAM_NAME = 'Harbor Volleyball Academy 17U National';
export const LONG_OPPONENT_NAME = 'Saint Mary’s of the Northern Lakes Elite';
export const LONG_PLAYER_NAME = 'Alexandria Montgomery-Featherstonehaugh';

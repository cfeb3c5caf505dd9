export const DISCIPLINE_LABELS = {indoor: 'Indoor', beach: 'Beach'};

export const DEFAULT_FORMATS = {
  indoor: {bestOf: 5, setTarget: 25, decidingSetTarget: 15, pointCap: null},
  beach: {bestOf: 3, setTarget: 21, decidingSetTarget: 15, pointCap: null},
};

export const POSITION_LABELS = {
  S: 'Setter',
  OH: 'Outside hitter',
  OPP: 'Opposite',
  MB: 'Middle blocker',
  L: 'Libero',
  DS: 'Defensive specialist',
  other: 'Other',
};

export const OPPOSITE_SIDES = {home: 'away', away: 'home'};

export const MAX_JERSEY = 99;

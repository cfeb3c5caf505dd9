// One team with one analysed match, as the API returns them to its coach.
import {DEFAULT_FORMATS} from '../../constants/volleyball';

const DATE = '2027-01-07T18:30:00Z';

const user = {id: 'user', displayName: 'Dana Whitfield', email: 'dana@example.com'};

const team = {
  id: 'team',
  name: 'Harbor 17U',
  discipline: 'indoor',
  season: '2026–27',
  role: 'coach',
  isMember: true,
  athleteLinks: [],
  inviteCode: 'K7QM4XPD',
  inviteUrl: 'https://example.com/join/K7QM4XPD',
  playerCount: 1,
  unconfirmedLinkCount: 0,
};

const player = {id: 'player', teamId: team.id, name: 'Riley Okafor', jersey: 0, position: 'OH'};

const match = {
  id: 'match',
  teamId: team.id,
  teamName: team.name,
  opponent: 'Northgate',
  date: DATE,
  location: '',
  discipline: 'indoor',
  format: DEFAULT_FORMATS.indoor,
  status: 'ready',
  videoUrl: 'https://example.com/video.mp4',
  thumbnailUrl: 'https://example.com/thumbnail.jpg',
  durationSec: 60,
  rallyCount: 1,
  sets: [{setNo: 1, pointsHome: 1, pointsAway: 0, isComplete: false}],
  setsHome: 0,
  setsAway: 0,
  notices: [],
};

const liveMatch = {
  ...match,
  id: 'live',
  status: 'live',
  live: {url: 'https://example.com/live.m3u8', durationMs: 60000, rotation: 0},
};

const ace = {
  id: 'action',
  type: 'serve',
  outcome: 'point',
  teamSide: 'home',
  tMs: 0,
  passRating: null,
  speedKmh: 61.5,
  contactHeightMeters: null,
  player: {label: '#0 Okafor'},
  stats: ['aces'],
};

const rally = {
  id: 'rally',
  index: 0,
  setNo: 1,
  startMs: 0,
  endMs: 4000,
  winner: 'home',
  pointsHome: 1,
  pointsAway: 0,
  title: 'Ace · #0 Okafor',
  actions: [ace],
};

const score = {
  format: match.format,
  matchStatus: 'live',
  serverTime: DATE,
  events: [{id: 'event', seq: 1, type: 'point_home', server: 'home', tsMs: 0}],
};

export const RESPONSES_BY_PATH = {
  '/me': user,
  '/teams': {items: [team]},
  '/teams/team': team,
  '/teams/team/players': {items: [player]},
  '/matches': {items: [match], totalCount: 1},
  '/matches/match': match,
  '/matches/match/rallies': {items: [rally]},
  '/matches/live': liveMatch,
  '/matches/live/score': score,
  '/streams': {items: []},
  '/scorer/join': {matchId: liveMatch.id},
};

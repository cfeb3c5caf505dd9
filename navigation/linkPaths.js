import {matchDayLinks} from './matchDayScreens';

/** Link paths by stack route. They are the same under `rallyline://` and the server's address. */
export const linkPaths = {
  SignInLink: 'sign-in/:token',
  TeamSetup: 'join/:inviteCode?',
  ClubInvitation: 'club-invite/:token',
  ShareLink: 's/:token',
  Match: 'match/:matchId',
  Player: 'player/:playerId',
  ...matchDayLinks,
};

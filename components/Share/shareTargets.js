// A target is `{type: 'match', match}`, `{type: 'reel', reel}` or `{type: 'stat', player, matchId?}`.
import {canActForAthlete, hasPermission, PERMISSIONS} from '../../constants/permissions';

export const TARGET_TYPES = {
  match: {
    label: 'Match',
    shareLabel: 'Share match',
    viewLabel: 'Watch the match',
    icon: 'volleyball',
    audience: 'Anyone with the link can watch this match. It shows no player names or location.',
  },
  reel: {
    label: 'Reel',
    shareLabel: 'Share reel',
    viewLabel: 'Watch the reel',
    icon: 'movie-open-outline',
    audience: 'Anyone with the link can watch this reel. It shows nothing else about your team.',
  },
  stat: {
    label: 'Stat card',
    shareLabel: 'Share stat card',
    viewLabel: 'Open the card',
    icon: 'card-account-details-outline',
    audience: 'Anyone with the link can see this card. It shows nothing else about your team.',
  },
};

const getSubject = ({match, reel, player}) => match ?? reel ?? player;

export const getTeamId = target => getSubject(target).teamId;

/** Returns the body of `POST /share-links` for `target`. */
export function getLinkRequest(target) {
  return {targetType: target.type, targetId: getSubject(target).id, matchId: target.matchId};
}

/** Only decides whether the control is shown. The database enforces access. */
export function canShare(team, {type, reel, player}) {
  if (type === 'match') {
    return hasPermission(team, PERMISSIONS.shareMatches);
  }
  return type === 'reel'
    ? reel.status === 'ready' && canActForAthlete(team, reel.playerId)
    : canActForAthlete(team, player.id);
}

/** Returns `[name, params]` of the screen that shows the target of a link from the API. */
export function getTargetRoute({targetType, targetId, isLive}) {
  const routes = {
    match: [isLive ? 'LiveViewer' : 'Match', {matchId: targetId}],
    reel: ['Reel', {reelId: targetId}],
    stat: ['Player', {playerId: targetId}],
  };
  return routes[targetType];
}

import {hasPermission, PERMISSIONS} from '../../../constants/permissions';

/** Whether the user is a player or parent of `team` who has yet to pick from its roster. */
export function needsAthleteLink(team) {
  return (
    hasPermission(team, PERMISSIONS.linkAthletes) &&
    team.athleteLinks.length === 0 &&
    team.playerCount > 0
  );
}

/** Returns the `players` that `athleteLinks` name, each with its link's `isConfirmed`. */
export function getLinkedPlayers(athleteLinks, players) {
  return players.flatMap(player => {
    const link = athleteLinks.find(({playerId}) => playerId === player.id);
    return link ? [{...player, isConfirmed: link.isConfirmed}] : [];
  });
}

/** Formats `players` as "#7 Riley Okafor, #9 Casey Moreau". */
export function formatPlayerList(players) {
  return players.map(player => `#${player.jersey} ${player.name}`).join(', ');
}

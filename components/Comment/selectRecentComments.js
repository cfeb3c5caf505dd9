import {compareDesc} from 'date-fns';

const RECENT_COMMENT_COUNT = 3;

/**
 * Picks the comments for Home: unread personal ones, unread ones to the team, then the most recently
 * active. A run of comments to the team therefore cannot hide one to the player.
 */
export function selectRecentComments(personalComments, teamComments) {
  const comments = [...personalComments, ...teamComments];
  const readComments = comments
    .filter(comment => !comment.isUnread)
    .sort((first, second) => compareDesc(first.activeAt, second.activeAt));
  const unreadComments = comments.filter(comment => comment.isUnread);
  return [...unreadComments, ...readComments].slice(0, RECENT_COMMENT_COUNT);
}

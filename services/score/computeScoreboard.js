// The offline copy of the server's volleyball.ComputeScoreboard. One file of cases tests both.

export const RECENT_POINT_COUNT = 5;

const NEW_SET = {pointsHome: 0, pointsAway: 0, recentPoints: [], isSetComplete: false};
const NEW_MATCH = {
  ...NEW_SET,
  setNo: 1,
  setsHome: 0,
  setsAway: 0,
  server: null,
  sets: [],
  points: [],
  isMatchComplete: false,
};

function isSetWon(format, {setNo, pointsHome, pointsAway}) {
  const leadingPoints = Math.max(pointsHome, pointsAway);
  const target = setNo >= format.bestOf ? format.decidingSetTarget : format.setTarget;
  const isCapReached = Boolean(format.pointCap) && leadingPoints >= format.pointCap;
  return isCapReached || (leadingPoints >= target && Math.abs(pointsHome - pointsAway) >= 2);
}

/** Returns the side with the higher count, or null for a tie. */
export function findLeader(homeCount, awayCount) {
  if (homeCount === awayCount) {
    return null;
  }
  return homeCount > awayCount ? 'home' : 'away';
}

function openNextSet(board) {
  return {...board, ...NEW_SET, setNo: board.setNo + 1};
}

function completeSet(format, board) {
  const {setNo, pointsHome, pointsAway} = board;
  const winner = findLeader(pointsHome, pointsAway);
  const sets = [...board.sets, {setNo, pointsHome, pointsAway, winner}];
  const setsHome = sets.filter(set => set.winner === 'home').length;
  const setsAway = sets.filter(set => set.winner === 'away').length;
  const isMatchComplete =
    Math.max(setsHome, setsAway) > format.bestOf / 2 || setNo >= format.bestOf;
  return {...board, sets, setsHome, setsAway, isSetComplete: true, isMatchComplete};
}

function addPoint(format, previousBoard, event) {
  const board = previousBoard.isSetComplete ? openNextSet(previousBoard) : previousBoard;
  const winner = event.type === 'point_home' ? 'home' : 'away';
  const score = {
    pointsHome: board.pointsHome + (winner === 'home' ? 1 : 0),
    pointsAway: board.pointsAway + (winner === 'away' ? 1 : 0),
  };
  const server = board.recentPoints.at(-1) ?? event.server;
  const nextBoard = {
    ...board,
    ...score,
    server: winner,
    recentPoints: [...board.recentPoints, winner].slice(-RECENT_POINT_COUNT),
    points: [...board.points, {setNo: board.setNo, server, winner, ...score}],
  };
  return isSetWon(format, nextBoard) ? completeSet(format, nextBoard) : nextBoard;
}

function endSet(format, previousBoard, nextServer) {
  const board = {...previousBoard, server: nextServer};
  if (board.pointsHome + board.pointsAway === 0) {
    return board;
  }
  const completed = board.isSetComplete ? board : completeSet(format, board);
  return board.setNo >= format.bestOf ? completed : openNextSet(completed);
}

/** Applies the score `events` in seq order. `points` lists every point that was not undone. */
export function computeScoreboard(format, events) {
  let board = NEW_MATCH;
  const boardsBeforePoints = [];
  for (const event of [...events].sort((first, second) => first.seq - second.seq)) {
    if (event.type === 'set_end') {
      board = endSet(format, board, event.server);
    } else if (event.type === 'undo') {
      if (board.points.length > 0) {
        board = {...boardsBeforePoints.pop(), server: board.points.at(-1).server};
      }
    } else if (!(board.isSetComplete && board.isMatchComplete)) {
      boardsBeforePoints.push(board);
      board = addPoint(format, board, event);
    }
  }
  return board;
}

/** Returns the points of the current set of `scoreboard`, oldest first. */
export function listSetPoints(scoreboard) {
  return scoreboard.points.filter(point => point.setNo === scoreboard.setNo);
}

/** @import {Match, ReviewQuestion, SetupFrame} from '../../../services/api/schema' */
import {corrections} from '../../../services/api/review';
import {formatDuration, formatScore} from '../../Common/formatting';
import {formatSetAndScore} from '../../Video/moments';
import {formatOutcome, formatTouch, getTeamOptions} from '../reviewFormats';
import {listEndAnswers} from '../Setup/courtEnds';

const CONFIRM = {label: 'Confirm', icon: 'check', variant: 'primary'};

function describeMoment({setNo, rally, action, startMs}) {
  return [
    rally && formatSetAndScore({...rally, setNo}),
    formatDuration((action?.tMs ?? startMs) / 1000),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeTouchQuestion(question) {
  const {kind, action} = question;
  return {
    heading: kind === 'ending' ? 'Did it end like this?' : 'Is this touch right?',
    title: formatTouch(action),
    subtitle: `${formatOutcome(action.outcome)} · ${describeMoment(question)}`,
    answers: [
      {label: 'Not a touch', request: corrections.deleteAction(action.id)},
      {label: 'Change', sheet: 'touch'},
      {...CONFIRM, request: corrections.updateAction(action.id, {})},
    ],
  };
}

function describeEndingQuestion(question, match) {
  const {rally, action} = question;
  if (action) {
    return describeTouchQuestion(question);
  }
  const route = {name: 'RallyEditor', params: {matchId: match.id, rallyId: rally.id}};
  return {
    heading: 'How did it end?',
    title: `${rally.title}, with no touches`,
    subtitle: describeMoment(question),
    answers: [
      {label: 'Not a rally', request: corrections.deleteRally(rally.id)},
      {label: 'Add touches', variant: 'primary', route},
    ],
  };
}

function describeWinnerQuestion(question, match) {
  const {id, winner} = question.rally;
  const teams = getTeamOptions(match);
  return {
    heading: 'Who won this rally?',
    title: `Counted for ${teams.find(team => team.value === winner)?.label ?? 'nobody'} so far`,
    subtitle: describeMoment(question),
    answers: teams.map(({label, value}) => ({
      label,
      request: corrections.updateRally(id, {winner: value}),
    })),
  };
}

function describeRallyQuestion(question, match) {
  const {rally, startMs, endMs} = question;
  const span = {startMs, endMs};
  const [rejection, confirmation] = rally
    ? [corrections.deleteRally(rally.id), corrections.updateRally(rally.id, {})]
    : [corrections.markDowntime(match.id, span), corrections.createRally(match.id, span)];
  return {
    heading: 'Is this a rally?',
    title: rally ? 'It counts in the score so far' : 'It’s left out of the score so far',
    subtitle: describeMoment(question),
    answers: [
      {label: 'Not a rally', request: rejection},
      {...CONFIRM, label: 'It’s a rally', request: confirmation},
    ],
  };
}

function describeMissedRallyQuestion({startMs, endMs}, match) {
  const route = {name: 'NewRally', params: {matchId: match.id, startMs, endMs}};
  return {
    heading: 'Did we miss a rally?',
    title: 'A point seems to be missing here',
    subtitle: `${formatDuration(startMs / 1000)} to ${formatDuration(endMs / 1000)}`,
    answers: [
      {label: 'No rally here', request: corrections.markDowntime(match.id, {startMs, endMs})},
      {label: 'Add the rally', variant: 'primary', route},
    ],
  };
}

function describeSetScoreQuestion({setNo, rally}, match) {
  const {pointsHome, pointsAway} = match.sets.find(set => set.setNo === setNo) ?? rally;
  const request = corrections.setFinalScores(match.id, [{setNo, pointsHome, pointsAway}]);
  return {
    heading: `How did set ${setNo} end?`,
    title: `${match.teamName} ${formatScore(pointsHome, pointsAway)} ${match.opponent}`,
    subtitle: 'The final score settles the unclear rallies.',
    answers: [
      {label: 'Enter the score', sheet: 'scores'},
      ...(pointsHome === pointsAway ? [] : [{...CONFIRM, request}]),
    ],
  };
}

function describeHomeEndQuestion(question, match, frame) {
  return {
    heading: 'Which side is yours?',
    title: `Find ${match.teamName} in this picture`,
    subtitle: 'We follow every change of ends from here.',
    answers: listEndAnswers(match.id, frame),
  };
}

function describeCourtQuestion(question, match) {
  const route = {name: 'CourtEditor', params: {matchId: match.id}};
  return {
    heading: 'Where is the court?',
    title: 'The lines weren’t clear',
    subtitle: 'Drag six points into place for positions, speeds and heatmaps.',
    answers: [{label: 'Mark the court', variant: 'primary', route}],
  };
}

const DESCRIBERS_BY_KIND = {
  touch: describeTouchQuestion,
  ending: describeEndingQuestion,
  winner: describeWinnerQuestion,
  rally: describeRallyQuestion,
  missed_rally: describeMissedRallyQuestion,
  set_score: describeSetScoreQuestion,
  home_end: describeHomeEndQuestion,
  court: describeCourtQuestion,
};

/**
 * Returns the text and the answers of a question's card. An answer has a button's props, and either
 * a `request` to send, a `sheet` to open or a `route` to go to.
 * @param {ReviewQuestion} question
 * @param {Match} match
 * @param {SetupFrame} frame
 */
export function describeQuestion(question, match, frame) {
  return DESCRIBERS_BY_KIND[question.kind](question, match, frame);
}

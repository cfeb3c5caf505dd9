import {corrections} from '../../../services/api/review';

export const END_LABELS = {
  near: 'Near side',
  far: 'Far side',
  left: 'Left side',
  right: 'Right side',
};

/** Returns the two ends of the court as `frame` shows them. */
export function listEnds(frame) {
  return frame.isSideView ? ['left', 'right'] : ['near', 'far'];
}

/** Returns the answers to "Which side is yours?", for AnswerButtons. */
export function listEndAnswers(matchId, frame) {
  return listEnds(frame).map(end => ({
    label: END_LABELS[end],
    request: corrections.setHomeEnd(matchId, {tMs: frame.tMs, end}),
  }));
}

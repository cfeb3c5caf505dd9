import {useState} from 'react';

/** Identifies a question across the reorderings that answers cause. */
export const getQuestionKey = ({kind, setNo, startMs, action}) =>
  action?.id ?? `${kind}/${setNo}/${startMs}`;

/** Returns the index of the first of `questions` that has not been skipped in this round. */
export function useQueuePosition(questions) {
  const [skippedKeys, setSkippedKeys] = useState([]);
  const keys = questions.map(getQuestionKey);
  const unskippedIndex = keys.findIndex(key => !skippedKeys.includes(key));
  const isRoundOver = unskippedIndex === -1;
  const index = isRoundOver ? 0 : unskippedIndex;
  const skipQuestion = () => setSkippedKeys([...(isRoundOver ? [] : skippedKeys), keys[index]]);
  return {index, skipQuestion};
}

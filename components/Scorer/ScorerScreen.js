import {useIsFocused} from '@react-navigation/native';

import {useMatch} from '../../services/api/matches';
import {useScore, useScorerJoin} from '../../services/api/score';
import {useQueuedTaps} from '../../services/score/tapQueue';
import {Button} from '../Common/Button';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {ScorePad} from './ScorePad';
import {ScorerSkeleton} from './ScorerSkeleton';
import {SyncStatus} from './SyncStatus';

const JOIN_REFUSALS = {
  unknown_scorer_token: {
    icon: 'qrcode-remove',
    title: 'This code doesn’t work',
    message: 'It may be old, or belong to a team you have not joined.',
  },
  scoring_ended: {
    icon: 'flag-checkered',
    title: 'This match is over',
    message: 'A scorer code stops working when its match ends.',
  },
};

/** Keeps the score of the match whose scorer code carries `token`. */
export function ScorerScreen({navigation, route}) {
  const {token} = route.params;
  const joinQuery = useScorerJoin(token);
  const matchId = joinQuery.data?.matchId;
  const matchQuery = useMatch(matchId, {refetchInterval: false});
  const scoreQuery = useScore(matchId, {enabled: Boolean(matchId), subscribed: useIsFocused()});
  const taps = useQueuedTaps().filter(tap => tap.matchId === matchId);
  const pendingQuery = [joinQuery, matchQuery].find(query => !query.data);
  const refusal = JOIN_REFUSALS[joinQuery.error?.code];

  return (
    <Screen
      isFlat={!refusal}
      header={
        <NavigationBar
          title="Keeping score"
          subtitle={
            scoreQuery.data && <SyncStatus scoreQuery={scoreQuery} queuedCount={taps.length} />
          }
          backIcon="close"
        />
      }>
      {refusal ? (
        <StateView tone="warning" {...refusal}>
          <Button
            label="Scan another code"
            icon="qrcode-scan"
            onPress={() => navigation.replace('ScanScorerCode')}
          />
        </StateView>
      ) : (
        <QueryView
          query={pendingQuery ?? scoreQuery}
          subject="The score"
          skeleton={<ScorerSkeleton />}
          hasOfflineBanner={false}>
          {score => <ScorePad token={token} match={matchQuery.data} score={score} taps={taps} />}
        </QueryView>
      )}
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useMatch} from '../../services/api/matches';
import {useProvisionalRefresh} from '../../services/api/provisionalStats';
import {NavigationBar} from '../Common/NavigationBar';
import {Notice} from '../Common/Notice';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {TopTabs} from '../Common/TopTabs';
import {RalliesSkeleton} from '../Match/MatchSkeleton';
import {ScoreSheetTab} from '../ScoreSheet/ScoreSheetTab';
import {ProvisionalRallies} from './ProvisionalRallies';

const TABS = [
  {key: 'scoreSheet', title: 'Score sheet'},
  {key: 'rallies', title: 'Rallies'},
];

/** The score sheet and rallies of a match that cannot be played back yet. */
export function ProvisionalStatsScreen({route}) {
  const matchQuery = useMatch(route.params.matchId);
  const subtitle = matchQuery.data && `vs ${matchQuery.data.opponent}`;
  return (
    <Screen isFlat header={<NavigationBar title="Stats so far" subtitle={subtitle} />}>
      <QueryView query={matchQuery} subject="This match" skeleton={<RalliesSkeleton />}>
        {match => <ProvisionalStats match={match} />}
      </QueryView>
    </Screen>
  );
}

function ProvisionalStats({match}) {
  const [activeKey, setActiveKey] = useState(TABS[0].key);
  useProvisionalRefresh(match);

  if (match.rallyCount === 0) {
    return (
      <StateView
        icon="volleyball"
        title="No rallies so far"
        message="They appear here a minute or two after they are filmed."
      />
    );
  }
  return (
    <>
      <StatusNotice match={match} />
      <TopTabs
        tabs={TABS}
        activeKey={activeKey}
        onChange={setActiveKey}
        renderTab={key =>
          key === 'rallies' ? (
            <ProvisionalRallies matchId={match.id} />
          ) : (
            <ScoreSheetTab match={match} />
          )
        }
      />
    </>
  );
}

function StatusNotice({match}) {
  const navigation = useNavigation();
  if (match.status === 'ready') {
    return (
      <Notice
        icon="check-circle-outline"
        color={colors.success}
        title="The match is ready"
        actionLabel="Watch it with full stats"
        onAction={() => navigation.popTo('Match', {matchId: match.id})}
        style={styles.notice}
      />
    );
  }
  const sideNote = match.notices.includes('provisional_home')
    ? ' We’re not sure yet which team is yours.'
    : '';
  return (
    <Notice
      icon="progress-clock"
      color={colors.accentText}
      message={`Provisional. These figures follow the video and can still change.${sideNote}`}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.gutter, marginVertical: spacing.sm},
});

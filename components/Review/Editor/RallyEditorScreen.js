import {Button} from '../../Common/Button';
import {IconButton} from '../../Common/IconButton';
import {NavigationBar} from '../../Common/NavigationBar';
import {QueryScreen} from '../../Common/QueryScreen';
import {Screen} from '../../Common/Screen';
import {StateView} from '../../Common/StateView';
import {CardsSkeleton} from '../../Stats/CardsSkeleton';
import {formatSetAndScore} from '../../Video/moments';
import {ChangeBar} from '../ChangeBar';
import {useMatchWithReview} from '../useMatchWithReview';
import {RallyEditor} from './RallyEditor';

export function RallyEditorScreen({route, navigation}) {
  const {matchId, rallyId} = route.params;
  const query = useMatchWithReview(matchId);

  function renderStepButton(icon, label, rally) {
    const showRally = () => navigation.setParams({rallyId: rally.id});
    return <IconButton icon={icon} label={label} disabled={!rally} onPress={showRally} />;
  }

  function renderScreen({match, rallies, review}) {
    const rally = rallies.find(({id}) => id === rallyId);
    const header = rally ? (
      <NavigationBar title={`Edit rally ${rally.index + 1}`} subtitle={formatSetAndScore(rally)}>
        {renderStepButton('chevron-up', 'Previous rally', rallies[rally.index - 1])}
        {renderStepButton('chevron-down', 'Next rally', rallies[rally.index + 1])}
      </NavigationBar>
    ) : (
      <NavigationBar title="Edit rally" />
    );
    return (
      <Screen isFlat header={header}>
        {rally ? (
          <RallyEditor match={match} rallies={rallies} rally={rally} frame={review.frame} />
        ) : (
          <StateView
            icon="trash-can-outline"
            title="This rally is gone"
            message="It was deleted, or merged into another one. The score has been worked out again.">
            <Button label="Back to the match" onPress={() => navigation.goBack()} />
          </StateView>
        )}
        <ChangeBar matchId={matchId} />
      </Screen>
    );
  }

  return (
    <QueryScreen
      query={query}
      title="Edit rally"
      subject="This rally"
      skeleton={<CardsSkeleton heights={[200, 56, 44, 180]} />}>
      {renderScreen}
    </QueryScreen>
  );
}

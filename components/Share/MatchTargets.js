import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useMatchReels} from '../../services/api/reels';
import {useScoreSheet} from '../../services/api/stats';
import {Button} from '../Common/Button';
import {FilterMenu} from '../Common/FilterMenu';
import {QueryView} from '../Common/QueryView';
import {SegmentedControl} from '../Common/SegmentedControl';
import {StateView} from '../Common/StateView';
import {sortRows} from '../ScoreSheet/scoreColumns';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {ParticipantBadge} from '../Stats/ParticipantBadge';
import {TARGET_TYPES} from './shareTargets';
import {TargetContent} from './TargetContent';

const TYPE_OPTIONS = Object.entries(TARGET_TYPES).map(([value, {label}]) => ({value, label}));
const QUERY_VIEW_PROPS = {
  isCompact: true,
  hasOfflineBanner: false,
  skeleton: <CardsSkeleton heights={[196, 52, 52]} hasGutter={false} />,
};

/**
 * Switches between an analyzed `match`, the reels cut from it and its players' stat cards.
 * `selection` is `{type, id?}`; without `id`, the first target of that type is shown.
 */
export function MatchTargets({match, selection, onSelect, onClose, ...actionProps}) {
  // The other types are at least as tall as the match, so that the switch does not move.
  const [matchHeight, setMatchHeight] = useState(0);
  const {type, id} = selection;
  const pickerProps = {selectedId: id, onSelect: nextId => onSelect({type, id: nextId})};
  return (
    <>
      <SegmentedControl
        label="What to share"
        options={TYPE_OPTIONS}
        value={type}
        onChange={nextType => onSelect({type: nextType})}
      />
      {type === 'match' ? (
        <View
          key={type}
          style={styles.content}
          onLayout={event => setMatchHeight(event.nativeEvent.layout.height)}>
          <TargetContent target={{type, match}} {...actionProps} />
        </View>
      ) : (
        <View key={type} style={[styles.content, {minHeight: matchHeight}]}>
          {type === 'reel' ? (
            <ReelTargets match={match} onClose={onClose} {...pickerProps} {...actionProps} />
          ) : (
            <StatCardTargets match={match} {...pickerProps} {...actionProps} />
          )}
        </View>
      )}
    </>
  );
}

function ReelTargets({match, onClose, ...pickerProps}) {
  const navigation = useNavigation();

  function listOptions(matchReels) {
    return matchReels
      .filter(({reel}) => reel.status === 'ready')
      .map(({reel}) => ({value: reel.id, label: reel.title, target: {type: 'reel', reel}}));
  }

  function openReelBuilder() {
    onClose();
    navigation.navigate('ReelBuilder', {teamId: match.teamId});
  }

  const emptyState = (
    <StateView
      isCompact
      icon={TARGET_TYPES.reel.icon}
      title="No reel from this match yet"
      message="Pick its best moments, and share them as one video.">
      <Button label="Build a reel" icon="movie-open-plus-outline" onPress={openReelBuilder} />
    </StateView>
  );
  return (
    <QueryView query={useMatchReels(match.id)} subject="The reels" {...QUERY_VIEW_PROPS}>
      {matchReels => (
        <TargetPicker
          title="Reel"
          options={listOptions(matchReels)}
          emptyState={emptyState}
          {...pickerProps}
        />
      )}
    </QueryView>
  );
}

function StatCardTargets({match, ...pickerProps}) {
  function listOptions(scoreSheet) {
    return sortRows(scoreSheet.home.players, {field: 'points', isDescending: true})
      .filter(row => row.playerId)
      .map(row => ({
        value: row.playerId,
        label: row.name,
        leading: <ParticipantBadge participant={row} size={36} />,
        target: {type: 'stat', player: {id: row.playerId, teamId: match.teamId}, matchId: match.id},
      }));
  }

  const emptyState = (
    <StateView
      isCompact
      icon={TARGET_TYPES.stat.icon}
      title="No stat cards yet"
      message="Match the players in the video to your roster in Review, and each gets a card."
    />
  );
  return (
    <QueryView query={useScoreSheet(match.id, null)} subject="The cards" {...QUERY_VIEW_PROPS}>
      {scoreSheet => (
        <TargetPicker
          title="Player"
          options={listOptions(scoreSheet)}
          emptyState={emptyState}
          {...pickerProps}
        />
      )}
    </QueryView>
  );
}

/** Each of `options` (see `OptionSheet`) has a `target`. */
function TargetPicker({title, options, emptyState, selectedId, onSelect, ...actionProps}) {
  if (options.length === 0) {
    return <View style={styles.empty}>{emptyState}</View>;
  }
  const {value, target} = options.find(option => option.value === selectedId) ?? options[0];
  const menu = options.length > 1 && (
    <View style={styles.menu}>
      <FilterMenu isSelected title={title} options={options} value={value} onChange={onSelect} />
    </View>
  );
  return <TargetContent target={target} overlay={menu} {...actionProps} />;
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  empty: {flexGrow: 1, justifyContent: 'center'},
  menu: {position: 'absolute', top: spacing.xs, right: spacing.sm, maxWidth: '60%'},
});

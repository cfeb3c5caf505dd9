import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useScoreSheet} from '../../services/api/stats';
import {ChipRow} from '../Common/ChipRow';
import {FilterChip} from '../Common/FilterChip';
import {QueryView} from '../Common/QueryView';
import {SegmentedControl} from '../Common/SegmentedControl';
import {Text} from '../Common/Text';
import {useSheet} from '../Common/useSheet';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {FlaggedNote} from '../Stats/FlaggedNote';
import {getSetOptions} from '../Stats/setOptions';
import {usePlayMatchClips} from '../Stats/useClipActions';
import {BoxScoreSheet} from './BoxScoreSheet';
import {ColumnKey} from './ColumnKey';
import {ExportButton} from './ExportButton';
import {ScoreTable} from './ScoreTable';

const SKELETON_HEIGHTS = [46, 30, 30, 30, 30, 30, 30, 30, 30];

/** Without `onPlayClips` the sheet is provisional: it can be read, but not played or exported. */
export function ScoreSheetTab({match, onPlayClips}) {
  const [setNo, setSetNo] = useState(null);
  const [teamSide, setTeamSide] = useState('home');
  const sheetQuery = useScoreSheet(match.id, setNo);
  const boxScoreSheet = useSheet();
  const playClips = usePlayMatchClips(match.id, onPlayClips);

  /** Plays the clips of `row`, or without one those of the whole team. */
  function playFigure(name, filter, row) {
    const ownerLabel = row?.label ?? sheetQuery.data[teamSide].name;
    playClips(`${name} · ${ownerLabel}`, {...filter, teamSide, setNo, player: row?.key});
  }

  return (
    <>
      <ChipRow style={styles.chips}>
        {getSetOptions(match, 'Match').map(({value, label}) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={value === setNo}
            onPress={() => setSetNo(value)}
          />
        ))}
      </ChipRow>
      <QueryView
        query={sheetQuery}
        subject="The score sheet"
        skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
        hasOfflineBanner={false}>
        {sheet => (
          <ScoreTable
            team={sheet[teamSide]}
            side={teamSide}
            isStale={sheetQuery.isPlaceholderData}
            onSelectPlayer={onPlayClips && boxScoreSheet.openFor}
            onSelectFigure={onPlayClips && (({name, stats}, row) => playFigure(name, {stats}, row))}
            onRefresh={sheetQuery.refetch}
            header={
              <View style={styles.toolbar}>
                <SegmentedControl
                  label="Team"
                  options={['home', 'away'].map(side => ({value: side, label: sheet[side].name}))}
                  value={teamSide}
                  onChange={setTeamSide}
                  style={styles.teams}
                />
                {onPlayClips && <ExportButton match={match} setNo={setNo} />}
              </View>
            }
            footer={
              <View style={styles.footer}>
                <Text variant="caption" color={colors.textMuted}>
                  {onPlayClips && 'Tap a number to watch it. '}Swipe for serves, digs, blocks and
                  passing.
                </Text>
                <FlaggedNote flaggedCount={sheet[teamSide].flaggedCount} />
                <ColumnKey />
              </View>
            }
          />
        )}
      </QueryView>
      <BoxScoreSheet
        {...boxScoreSheet.props}
        row={boxScoreSheet.subject}
        side={teamSide}
        match={match}
        setNo={setNo}
        onPlay={(name, filter) => playFigure(name, filter, boxScoreSheet.subject)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: {marginVertical: spacing.sm},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  teams: {flex: 1},
  footer: {gap: spacing.xs, padding: spacing.gutter},
});

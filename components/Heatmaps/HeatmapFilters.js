import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {ChipRow} from '../Common/ChipRow';
import {FilterMenu} from '../Common/FilterMenu';
import {SegmentedControl} from '../Common/SegmentedControl';
import {ParticipantBadge} from '../Stats/ParticipantBadge';
import {getSetOptions} from '../Stats/setOptions';

const SCOPE_OPTIONS = [
  {value: false, label: 'This match'},
  {value: true, label: 'Match vs season'},
];

const PASS_OPTIONS = [
  {value: null, label: 'Any pass'},
  {value: 'perfect', label: 'Perfect pass', description: 'Rated 3: every attacker is available'},
  {value: 'good', label: 'Good pass', description: 'Rated 2: no quick attack'},
  {value: 'poor', label: 'Poor pass', description: 'Rated 1: one option'},
  {value: 'transition', label: 'Transition', description: 'After a dig or a free ball'},
];

export function HeatmapFilters({match, players, filters, hasPassFilter, onChange}) {
  const {teamSide, player, setNo, passQuality, includeSeason} = filters;
  // The chosen player stays an option on a map in which they have no touches.
  const isPlayerListed = !player || players.some(({key}) => key === player.key);
  const choices = isPlayerListed ? players : [player, ...players];
  const playerOptions = choices.map(choice => ({
    value: choice.key,
    label: choice.name,
    leading: <ParticipantBadge participant={choice} side={teamSide} size={28} />,
  }));

  return (
    <View>
      <SegmentedControl
        label="Compare"
        options={SCOPE_OPTIONS}
        value={includeSeason}
        onChange={value => onChange({includeSeason: value})}
      />
      <ChipRow style={styles.chips}>
        {hasPassFilter && (
          <FilterMenu
            title="Pass quality"
            options={PASS_OPTIONS}
            value={passQuality}
            onChange={value => onChange({passQuality: value})}
          />
        )}
        <FilterMenu
          title="Player"
          options={[
            {value: null, label: match.discipline === 'beach' ? 'Both players' : 'All players'},
            ...playerOptions,
          ]}
          value={player?.key}
          onChange={key => onChange({player: choices.find(choice => choice.key === key) ?? null})}
        />
        <FilterMenu
          title="Set"
          options={getSetOptions(match, 'All sets')}
          value={setNo}
          onChange={value => onChange({setNo: value})}
        />
        <FilterMenu
          title="Team"
          options={[
            {value: 'home', label: match.teamName},
            {value: 'away', label: match.opponent},
          ]}
          value={teamSide}
          onChange={value => onChange({teamSide: value, player: null})}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {marginTop: spacing.xs, marginBottom: -spacing.xs, marginHorizontal: -spacing.gutter},
});

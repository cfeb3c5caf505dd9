import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {usePlayers} from '../../services/api/players';
import {ChipRow} from '../Common/ChipRow';
import {FilterChip} from '../Common/FilterChip';
import {QueryView} from '../Common/QueryView';
import {getLinkedPlayers} from '../Team/Members/athleteLinks';
import {HighlightsFeed} from './HighlightsFeed';
import {PlayerHighlightsTab} from './PlayerHighlightsTab';

/** The highlights of each athlete whom a parent follows, and of the whole team. */
export function FamilyHighlightsTab({team}) {
  const playersQuery = usePlayers(team.id);
  return (
    <QueryView query={playersQuery} subject="The highlights" hasOfflineBanner={false}>
      {players => (
        <FamilyHighlights team={team} athletes={getLinkedPlayers(team.athleteLinks, players)} />
      )}
    </QueryView>
  );
}

function FamilyHighlights({team, athletes}) {
  const [playerId, setPlayerId] = useState(athletes[0]?.id);
  const athlete = athletes.find(({id}) => id === playerId);
  return (
    <>
      {athletes.length > 0 && (
        <ChipRow style={styles.chips}>
          {athletes.map(({id, name}) => (
            <FilterChip
              key={id}
              label={name}
              isSelected={id === playerId}
              onPress={() => setPlayerId(id)}
            />
          ))}
          <FilterChip
            label="Whole team"
            isSelected={!athlete}
            onPress={() => setPlayerId(undefined)}
          />
        </ChipRow>
      )}
      {athlete ? (
        <PlayerHighlightsTab team={team} player={athlete} />
      ) : (
        <HighlightsFeed
          team={team}
          emptyMessage="The team’s best plays appear here after each filmed match."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {marginTop: spacing.sm, marginBottom: -spacing.xs},
});

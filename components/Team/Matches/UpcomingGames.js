import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {hasPermission, PERMISSIONS} from '../../../constants/permissions';
import {colors} from '../../../constants/theme';
import {ListCard} from '../../Common/ListCard';
import {Section} from '../../Common/Section';
import {Text} from '../../Common/Text';
import {TextLink} from '../../Common/TextLink';
import {UpcomingGameRow} from './UpcomingGameRow';

const COLLAPSED_GAME_COUNT = 2;

export function UpcomingGames({team, games}) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const canAdd = hasPermission(team, PERMISSIONS.editMatches);
  const visibleGames = isExpanded ? games : games.slice(0, COLLAPSED_GAME_COUNT);
  const hiddenCount = games.length - visibleGames.length;
  if (games.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Section
      title="Upcoming games"
      actionLabel="Add game"
      actionIcon="plus"
      onAction={canAdd ? () => navigation.navigate('AddGame', {teamId: team.id}) : undefined}>
      {games.length === 0 ? (
        <Text color={colors.textMuted}>
          Add your schedule, so that families know when and where.
        </Text>
      ) : (
        <ListCard>
          {visibleGames.map(game => (
            <UpcomingGameRow key={game.id} match={game} />
          ))}
          {hiddenCount > 0 && (
            <TextLink label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
          )}
        </ListCard>
      )}
    </Section>
  );
}

import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {POSITION_LABELS} from '../../constants/volleyball';
import {colors, spacing} from '../../constants/theme';
import {BottomSheet} from '../Common/BottomSheet';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';
import {ShareButton} from '../Share/ShareButton';
import {EfficiencyFigures} from '../Stats/EfficiencyFigures';
import {ParticipantBadge} from '../Stats/ParticipantBadge';
import {SkillRows} from './SkillRows';

/** One player's `row` of the score sheet, by skill. Playing clips closes the sheet. */
export function BoxScoreSheet({isVisible, onClose, row, side, match, setNo, onPlay}) {
  const navigation = useNavigation();
  if (!row) {
    return null;
  }
  const details = [
    row.position !== 'other' && POSITION_LABELS[row.position],
    side === 'home' ? `vs ${match.opponent}` : match.opponent,
    setNo !== null && `Set ${setNo}`,
  ];

  function playAndClose(name, filter) {
    onClose();
    onPlay(name, filter);
  }

  function openProfile() {
    onClose();
    navigation.navigate('Player', {playerId: row.playerId, matchId: match.id});
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <View style={styles.header}>
        <ParticipantBadge participant={row} side={side} size={52} />
        <View style={styles.titles}>
          <Text role="heading" variant="stat">
            {row.name}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {row.playerId && (
          <ShareButton
            variant="filled"
            size={22}
            target={{
              type: 'stat',
              player: {id: row.playerId, teamId: match.teamId},
              matchId: match.id,
            }}
          />
        )}
      </View>
      <Card variant="feature" style={styles.efficiency}>
        <EfficiencyFigures
          efficiency={row.attackEfficiency}
          attemptCount={row.attackAttempts}
          outcomeCounts={[row.kills, row.attacksInPlay, row.attackErrors]}
          onPlay={playAndClose}
        />
      </Card>
      <SkillRows boxScore={row} onPlay={playAndClose} />
      {row.playerId && <Button label="Open profile" variant="outline" onPress={openProfile} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  efficiency: {paddingVertical: 0},
});

import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useKeepAwake} from '../../services/useKeepAwake';
import {useAuthenticationStore} from '../../stores/authentication';
import {useScorerStore} from '../../stores/scorer';
import {Button} from '../Common/Button';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {formatScore} from '../Common/formatting';
import {ScrollContent} from '../Common/ScrollContent';
import {Text} from '../Common/Text';
import {useSheet} from '../Common/useSheet';
import {RecentPoints} from '../Live/RecentPoints';
import {SIDES} from '../Live/sides';
import {ScoreButton} from './ScoreButton';
import {ServeIndicator} from './ServeIndicator';
import {SetResult} from './SetResult';
import {useScorekeeping} from './useScorekeeping';

export function ScorePad({token, match, score, taps}) {
  const navigation = useNavigation();
  const userId = useAuthenticationStore(state => state.userId);
  const scorekeeping = useScorekeeping(match.id, score, taps);
  const {scoreboard, server, isSetStarted} = scorekeeping;
  const {setNo, isSetComplete, isMatchComplete} = scoreboard;
  const earlyEndSheet = useSheet();
  const {opponent} = match;

  useKeepAwake();
  useEffect(() => {
    useScorerStore.setState({lastJoin: {userId, token, opponent, joinedAt: Date.now()}});
  }, [userId, token, opponent]);

  function endSetEarly() {
    earlyEndSheet.close();
    scorekeeping.startNextSet();
  }

  return (
    <ScrollContent alwaysBounceVertical={false} contentStyle={styles.content}>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          Set {setNo}
        </Text>
        <View style={styles.fill}>
          <Text variant="number" align="right">
            Sets {formatScore(scoreboard.setsHome, scoreboard.setsAway)}
          </Text>
          {scoreboard.sets.length > 0 && (
            <Text variant="label" color={colors.textMuted} align="right">
              {scoreboard.sets.map(set => formatScore(set.pointsHome, set.pointsAway)).join(' · ')}
            </Text>
          )}
        </View>
      </View>
      <View style={[styles.row, styles.scoreButtons]}>
        {SIDES.map(details => (
          <ScoreButton
            key={details.side}
            details={details}
            teamName={match[details.nameKey]}
            points={scoreboard[details.pointsKey]}
            disabled={isSetComplete}
            onPress={() => scorekeeping.addPoint(details.side)}
          />
        ))}
      </View>
      {isSetComplete ? (
        <SetResult match={match} scoreboard={scoreboard} />
      ) : (
        <ServeIndicator
          match={match}
          server={server}
          onChange={isSetStarted ? undefined : scorekeeping.giveServe}
        />
      )}
      <View style={styles.recentPoints}>
        <Text variant="label" color={colors.textMuted}>
          {isSetStarted ? 'Last 5 points' : 'Check who serves first, then start scoring'}
        </Text>
        <RecentPoints match={match} scoreboard={scoreboard} />
      </View>
      <View style={styles.row}>
        <Button
          label="Undo"
          icon="undo"
          variant="neutral"
          disabled={scoreboard.points.length === 0}
          onPress={scorekeeping.undoPoint}
          style={styles.fill}
        />
        {isSetComplete && isMatchComplete ? (
          <Button
            label="Done"
            icon="check"
            onPress={() => navigation.goBack()}
            style={styles.fill}
          />
        ) : (
          <Button
            label="Next set"
            icon="skip-next"
            variant={isSetComplete ? 'primary' : 'outline'}
            disabled={!isSetStarted}
            onPress={isSetComplete ? scorekeeping.startNextSet : earlyEndSheet.open}
            style={styles.fill}
          />
        )}
      </View>
      <ConfirmSheet
        {...earlyEndSheet.props}
        title={`End set ${setNo} at ${formatScore(scoreboard.pointsHome, scoreboard.pointsAway)}?`}
        message="Neither team has won it yet, so it goes to whoever leads."
        confirmLabel="End the set"
        cancelLabel="Keep scoring"
        onConfirm={endSetEarly}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingTop: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  row: {flexDirection: 'row', gap: spacing.sm},
  scoreButtons: {flexGrow: 1},
  fill: {flex: 1},
  recentPoints: {gap: spacing.sm},
});

import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {useMatch} from '../../services/api/matches';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {OptionSheet} from '../Common/OptionSheet';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {useSheet} from '../Common/useSheet';
import {describeMatch, listMatchOptions} from './matchOptions';

/** Shows the match of one `side` of a comparison, and opens the list of `matches`. */
export function MatchPicker({side: {name, color, match}, matches, onSelect}) {
  const sheet = useSheet();
  const thumbnailUrl = useMatch(match.matchId).data?.thumbnailUrl;
  return (
    <>
      <Card
        aria-label={`${name}: ${match.opponent}, ${describeMatch(match)}`}
        onPress={sheet.open}
        style={styles.card}>
        <Thumbnail url={thumbnailUrl} style={styles.thumbnail} />
        <View style={styles.caption}>
          <View style={styles.row}>
            <View style={[styles.dot, {backgroundColor: color}]} />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.opponent}>
              {match.opponent}
            </Text>
            <Icon name="chevron-down" size={20} color={colors.textMuted} />
          </View>
          <Text variant="caption" color={colors.textMuted}>
            {describeMatch(match)}
          </Text>
        </View>
      </Card>
      <OptionSheet
        {...sheet.props}
        title={name}
        options={listMatchOptions(matches)}
        value={match.matchId}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: 0},
  thumbnail: {aspectRatio: 2, borderRadius: 0},
  caption: {padding: spacing.sm, paddingLeft: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 10, height: 10, borderRadius: radii.pill},
  opponent: {flex: 1},
});

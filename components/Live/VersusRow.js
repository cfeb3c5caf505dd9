import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';

/** The crests and names of both teams of `match`, with `children` between them. */
export function VersusRow({match, children}) {
  return (
    <View style={styles.row}>
      <TeamColumn name={match.teamName} side="home" />
      <View style={styles.center}>{children}</View>
      <TeamColumn name={match.opponent} side="away" />
    </View>
  );
}

function TeamColumn({name, side}) {
  return (
    <View style={styles.team}>
      <TeamCrest name={name} side={side} />
      <Text variant="bodyStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  team: {flex: 1, alignItems: 'center', gap: 6},
  center: {maxWidth: '50%', alignItems: 'center', justifyContent: 'center'},
});

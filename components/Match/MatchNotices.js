import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {BottomSheet} from '../Common/BottomSheet';
import {Icon} from '../Common/Icon';
import {Notice} from '../Common/Notice';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {useSheet} from '../Common/useSheet';
import {NOTICES_BY_CODE} from './notices';

/** One line for the limits of the match's video and analysis; it opens their explanations. */
export function MatchNotices({match, style}) {
  const sheet = useSheet();
  const notices = match.notices.map(code => NOTICES_BY_CODE[code]).filter(Boolean);
  if (notices.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable onPress={sheet.open} style={[styles.line, style]}>
        <Icon name="information-outline" size={18} color={colors.warning} />
        <Text variant="caption" color={colors.textSecondary} style={styles.summary}>
          {notices[0].title}
          {notices.length > 1 && `, and ${notices.length - 1} more`}
        </Text>
        <Icon name="chevron-right" size={18} color={colors.textMuted} />
      </Touchable>
      <BottomSheet {...sheet.props} title="About this analysis">
        <View style={styles.notices}>
          {notices.map(notice => (
            <Notice key={notice.title} {...notice} />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {flex: 1},
  notices: {gap: spacing.sm},
});

import {StyleSheet, View} from 'react-native';

import {ROLE_LABELS} from '../../constants/roles';
import {colors, radii, spacing} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Avatar} from '../Common/Avatar';
import {formatDateTime} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';

/** A comment or a reply, with its author. */
export function Message({message: {author, text, createdAt, canDelete}, deleteLabel, onDelete}) {
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      <Avatar name={author.name} />
      <View style={styles.bubble}>
        <View style={styles.row}>
          <View style={styles.author}>
            <Text variant="bodyStrong">{author.name}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {[ROLE_LABELS[author.role], formatDateTime(createdAt)].filter(Boolean).join(' · ')}
            </Text>
          </View>
          {canDelete && (
            <IconButton
              icon="trash-can-outline"
              label={deleteLabel}
              size={18}
              color={colors.textMuted}
              disabled={!isOnline}
              onPress={onDelete}
              style={styles.deleteButton}
            />
          )}
        </View>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  bubble: {
    flex: 1,
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.card,
    borderTopLeftRadius: radii.badge,
    backgroundColor: colors.surfaceElevated,
  },
  author: {flex: 1},
  deleteButton: {marginTop: -10, marginRight: -10},
});

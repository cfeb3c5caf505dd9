import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {corrections, useLatestCorrection} from '../../services/api/review';
import {FieldError} from '../Common/FieldError';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {CorrectionButton} from './CorrectionButton';
import {useCorrection} from './useCorrection';

/** Says what the latest correction since this screen opened has changed, and offers to undo it. */
export function ChangeBar({matchId}) {
  const latest = useLatestCorrection(matchId);
  const [dismissedAt, setDismissedAt] = useState(Date.now);
  if (!latest || latest.submittedAt <= dismissedAt) {
    return null;
  }
  return (
    <ChangeMessage
      key={latest.submittedAt}
      matchId={matchId}
      result={latest.data}
      onDismiss={() => setDismissedAt(latest.submittedAt)}
    />
  );
}

function ChangeMessage({matchId, result: {correctionId, summary, changes}, onDismiss}) {
  const correction = useCorrection(matchId, {waitsForRallies: true});
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = changes.length > 0 ? changes : ['The score and the other touches stay the same'];
  const announcement = [summary, ...lines].join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View role="status" style={styles.bar}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.message}>
        <Text variant="bodyStrong" numberOfLines={isExpanded ? undefined : 2}>
          {summary}
        </Text>
        <Text
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={isExpanded ? undefined : 2}>
          {lines.join(isExpanded ? '\n' : ' · ')}
        </Text>
        <FieldError message={correction.error?.message} />
      </Touchable>
      {correctionId && (
        <CorrectionButton
          correction={correction}
          request={corrections.undoCorrection(correctionId)}
          label="Undo"
          variant="text"
          isCompact
          style={styles.undo}
        />
      )}
      <IconButton
        icon="close"
        label="Hide this change"
        size={20}
        color={colors.textSecondary}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.control,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  undo: {paddingLeft: spacing.sm, paddingRight: 0},
});

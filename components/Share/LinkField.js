import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Button} from '../Common/Button';
import {Text} from '../Common/Text';
import {formatExpiry} from './linkText';

/** Shows `link`, or says how to get one, beside the button that copies it. */
export function LinkField({link, isLoading, isCopied, disabled, onCopy}) {
  return (
    <View style={styles.field}>
      <View style={styles.text}>
        {link ? (
          <>
            <Text color={colors.textSecondary} numberOfLines={1}>
              {link.url.replace(/^https?:\/\//, '')}
            </Text>
            <Text variant="caption" color={colors.textMuted}>
              {formatExpiry(link)}
            </Text>
          </>
        ) : (
          <Text color={colors.textMuted}>
            {isLoading ? 'Creating link…' : 'Copy or share to create a link'}
          </Text>
        )}
      </View>
      <Button
        label={isCopied ? 'Copied' : 'Copy'}
        aria-label={isCopied ? 'Link copied' : 'Copy link'}
        icon={isCopied ? 'check' : 'content-copy'}
        variant="text"
        isCompact
        isLoading={isLoading}
        disabled={disabled}
        onPress={onCopy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.barBackground,
  },
  text: {flex: 1, paddingVertical: spacing.xs},
});

import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {useRegenerateInviteCode} from '../../../services/api/teams';
import {useIsOnline} from '../../../services/api/useIsOnline';
import {useServices} from '../../../services/ServicesContext';
import {Button} from '../../Common/Button';
import {Card} from '../../Common/Card';
import {ConfirmRequestSheet} from '../../Common/ConfirmRequestSheet';
import {IconButton} from '../../Common/IconButton';
import {Text} from '../../Common/Text';
import {showToast} from '../../Common/Toast';
import {useSheet} from '../../Common/useSheet';
import {formatInviteCode} from '../inviteCode';

export function InviteCodeCard({team}) {
  const {clipboard, haptics} = useServices();
  const isOnline = useIsOnline();
  const regeneration = useRegenerateInviteCode(team.id);
  const regenerateSheet = useSheet();

  async function copyCode() {
    await clipboard.setText(team.inviteCode);
    haptics.playSuccess();
    showToast('Invite code copied');
  }

  return (
    <Card variant="feature" style={styles.card}>
      <View style={styles.text}>
        <Text variant="label" color={colors.textMuted}>
          Invite code
        </Text>
        <Text variant="stat" selectable numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
          {formatInviteCode(team.inviteCode)}
        </Text>
      </View>
      <IconButton
        icon="refresh"
        label="Make a new code"
        variant="filled"
        size={22}
        disabled={!isOnline}
        onPress={regenerateSheet.open}
      />
      <Button
        label="Copy"
        aria-label="Copy invite code"
        icon="content-copy"
        isCompact
        onPress={copyCode}
      />
      <ConfirmRequestSheet
        {...regenerateSheet.props}
        title="Make a new code?"
        message="The current code and its links stop working. People who already joined stay on the team."
        confirmLabel="Make new code"
        onConfirm={regeneration.mutateAsync}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: {flex: 1},
  code: {letterSpacing: 2},
});

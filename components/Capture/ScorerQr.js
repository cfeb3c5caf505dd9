import {ActivityIndicator, StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {getScorerLink} from '../../services/score/scorerLink';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {OverlayModal} from '../Common/OverlayModal';
import {Text} from '../Common/Text';

const CODE_SIZE = scaleSize(168);
const QUIET_ZONE = 20;

/** The code that a second phone scans to keep score. `token` is null until the server has the session. */
export function ScorerQr({isVisible, token, scorerName, onClose}) {
  const isOnline = useIsOnline();
  return (
    <OverlayModal isVisible={isVisible} onClose={onClose}>
      <View style={styles.backdrop}>
        <Card variant="feature" style={styles.card}>
          {token ? (
            <View accessible role="img" aria-label="Scorer QR code" style={styles.code}>
              <QRCode value={getScorerLink(token)} size={CODE_SIZE} color={colors.background} />
            </View>
          ) : (
            <View style={[styles.code, styles.missingCode]}>
              {isOnline ? (
                <ActivityIndicator size="large" color={colors.accentText} />
              ) : (
                <Icon name="wifi-off" size={48} color={colors.warning} />
              )}
            </View>
          )}
          <View style={styles.details}>
            <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
              Keep score from a second phone
            </Text>
            <Text color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
              {token
                ? 'A team member opens Rallyline and scans this code. The camera keeps running.'
                : 'The code appears when this phone has a signal. You can film without it.'}
            </Text>
            <View style={styles.footer}>
              {Boolean(scorerName) && (
                <>
                  <Icon name="check-circle" size={22} color={colors.success} />
                  <Text
                    variant="bodyStrong"
                    color={colors.success}
                    numberOfLines={2}
                    style={styles.scorer}>
                    {scorerName} joined
                  </Text>
                </>
              )}
              <Button label="Done" isCompact onPress={onClose} style={styles.done} />
            </View>
          </View>
        </Card>
      </View>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    maxWidth: 600,
    flexDirection: 'row',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  code: {
    width: CODE_SIZE + 2 * QUIET_ZONE,
    height: CODE_SIZE + 2 * QUIET_ZONE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
  },
  missingCode: {backgroundColor: colors.surface},
  details: {flex: 1, gap: spacing.sm},
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 'auto'},
  scorer: {flexShrink: 1},
  done: {marginLeft: 'auto', paddingHorizontal: spacing.xl},
});

import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {parseScorerLink} from '../../services/score/scorerLink';
import {useServices} from '../../services/ServicesContext';
import {useAuthenticationStore} from '../../stores/authentication';
import {useScorerStore} from '../../stores/scorer';
import {PermissionDeniedState} from '../Capture/PermissionDeniedState';
import {useDeniedPermission} from '../Capture/useDeniedPermission';
import {Button} from '../Common/Button';
import {NavigationBar} from '../Common/NavigationBar';
import {Notice} from '../Common/Notice';
import {Screen} from '../Common/Screen';
import {Text} from '../Common/Text';

const CONTINUE_WINDOW_MS = 4 * 60 * 60 * 1000;

function useRecentJoin() {
  const userId = useAuthenticationStore(state => state.userId);
  const lastJoin = useScorerStore(state => state.lastJoin);
  const [openedAt] = useState(Date.now);
  const isRecent = lastJoin?.userId === userId && openedAt - lastJoin.joinedAt < CONTINUE_WINDOW_MS;
  return isRecent ? lastJoin : null;
}

export function ScanScorerCodeScreen({navigation}) {
  const {camera, haptics} = useServices();
  const deniedPermission = useDeniedPermission(['camera']);
  const recentJoin = useRecentJoin();
  const [hasInvalidCode, setHasInvalidCode] = useState(false);
  // The camera reports the same code for every frame until this screen has closed.
  const hasScanned = useRef(false);

  function handleScan(text) {
    const token = parseScorerLink(text);
    setHasInvalidCode(!token);
    if (token && !hasScanned.current) {
      hasScanned.current = true;
      haptics.playSuccess();
      navigation.replace('Scorer', {token});
    }
  }

  return (
    <Screen
      header={<NavigationBar title="Keep score" backIcon="close" />}
      footer={
        recentJoin && (
          <Button
            label={`Continue scoring vs ${recentJoin.opponent}`}
            variant="outline"
            onPress={() => navigation.replace('Scorer', {token: recentJoin.token})}
          />
        )
      }>
      {deniedPermission ? (
        <PermissionDeniedState
          permission={deniedPermission}
          message="Rallyline needs the camera to scan the scorer code. Your phone’s own camera app can open the code too."
        />
      ) : (
        <View style={styles.content}>
          <View style={styles.viewfinder}>
            {deniedPermission === null && (
              <camera.ScannerView onScan={handleScan} style={StyleSheet.absoluteFill} />
            )}
            <View style={[styles.target, hasInvalidCode && styles.invalidTarget]} />
            {hasInvalidCode && (
              <Notice
                icon="qrcode-remove"
                color={colors.danger}
                title="That isn’t a Rallyline scorer code"
                style={styles.notice}
              />
            )}
          </View>
          <Text role="heading" variant="display" align="center">
            Scan the scorer QR
          </Text>
          <Text color={colors.textSecondary} align="center" maxFontSizeMultiplier={1.3}>
            On the phone that is filming, tap Show scorer QR. Then point this camera at it.
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.sm, padding: spacing.gutter, paddingBottom: spacing.xl},
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  target: {
    width: '60%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  invalidTarget: {borderColor: colors.danger},
  notice: {position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md},
});

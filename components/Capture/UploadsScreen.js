import {colors} from '../../constants/theme';
import {useIsWifiOnly, useUploadQueue, useUploads} from '../../services/upload/useUploads';
import {formatDay} from '../Common/formatting';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {NavigationBar} from '../Common/NavigationBar';
import {OfflineBanner} from '../Common/OfflineBanner';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {Switch} from '../Common/Switch';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {UploadCard} from './UploadCard';

export function UploadsScreen({navigation}) {
  const queue = useUploadQueue();
  const uploads = useUploads();
  const isWifiOnly = useIsWifiOnly();
  return (
    <Screen isScrollable header={<NavigationBar title="Uploads" />}>
      <OfflineBanner message="Video stays on this phone and uploads when you reconnect." />
      <ListCard>
        <ListRow
          icon="wifi"
          title="Wait for Wi-Fi"
          subtitle="Saves mobile data. Live streams never wait."
          trailing={
            <Switch label="Wait for Wi-Fi" value={isWifiOnly} onChange={queue.setWifiOnly} />
          }
        />
      </ListCard>
      {uploads.map(upload => (
        <UploadCard key={upload.id} upload={upload}>
          <Touchable onPress={() => navigation.navigate('Match', {matchId: upload.matchId})}>
            <Text variant="title" numberOfLines={2}>
              vs {upload.match.opponent}
            </Text>
            <Text variant="caption" color={colors.textMuted}>
              {upload.match.teamName} · {formatDay(upload.match.date)}
            </Text>
          </Touchable>
        </UploadCard>
      ))}
      {uploads.length === 0 && (
        <StateView
          isNested
          icon="cloud-check-outline"
          title="Everything is uploaded"
          message="Videos you pick, record or stream wait here until they reach your Library."
        />
      )}
    </Screen>
  );
}

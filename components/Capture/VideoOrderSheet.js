import {View} from 'react-native';

import {colors} from '../../constants/theme';
import {getTotalBytes} from '../../services/upload/chunkPlan';
import {validatePickedVideos} from '../../services/upload/validatePickedVideos';
import {BottomSheet} from '../Common/BottomSheet';
import {Button} from '../Common/Button';
import {FieldError} from '../Common/FieldError';
import {formatBytes, formatDuration} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {Text} from '../Common/Text';

function describeVideo({sizeBytes, durationMs}) {
  const size = formatBytes(sizeBytes);
  return durationMs ? `${formatDuration(durationMs / 1000)} · ${size}` : size;
}

/** Lets the user reorder or remove picked `videos` before they are joined into one match. */
export function VideoOrderSheet({videos = [], onChange, onConfirm, ...sheetProps}) {
  const refusal = validatePickedVideos(videos);

  function moveUp(index) {
    const reordered = [...videos];
    reordered.splice(index - 1, 2, videos[index], videos[index - 1]);
    onChange(reordered);
  }

  return (
    <BottomSheet {...sheetProps} title="Check the order">
      <Text color={colors.textSecondary}>These videos become one match, from top to bottom.</Text>
      <View>
        {videos.map((video, index) => (
          <ListRow
            key={video.uri}
            leading={
              <Text variant="number" color={colors.accentText}>
                {index + 1}
              </Text>
            }
            title={video.name}
            subtitle={describeVideo(video)}
            trailing={
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${video.name} up`}
                  disabled={index === 0}
                  onPress={() => moveUp(index)}
                />
                <IconButton
                  icon="close"
                  label={`Remove ${video.name}`}
                  disabled={videos.length === 1}
                  onPress={() => onChange(videos.filter(other => other !== video))}
                />
              </>
            }
          />
        ))}
      </View>
      <FieldError message={refusal} />
      <Button
        label={`Upload ${formatBytes(getTotalBytes(videos))}`}
        icon="tray-arrow-up"
        disabled={refusal !== null}
        onPress={onConfirm}
      />
    </BottomSheet>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {spacing} from '../../constants/theme';
import {useExportReel} from '../../services/api/reels';
import {clipsSchema} from '../ClipEditor/clipEditing';
import {ClipEditor} from '../ClipEditor/ClipEditor';
import {FormTextField} from '../Common/FormTextField';
import {createTextSchema} from '../Common/schemas';
import {useClientId} from '../Common/useClientId';
import {MomentPicker} from './MomentPicker';
import {ReelStylePicker} from './ReelStylePicker';

const reelSchema = z.object({
  title: createTextSchema('Give the reel a title'),
  clips: clipsSchema.transform(clips =>
    clips.map(({id, startMs, endMs}) => ({id, startMs, endMs})),
  ),
  orientation: z.enum(['landscape', 'portrait']),
  hasTitleCard: z.boolean(),
  hasMarker: z.boolean(),
});

const DEFAULT_VALUES = {
  title: '',
  clips: [],
  orientation: 'landscape',
  hasTitleCard: true,
  hasMarker: false,
};

export function ReelBuilder({title, team, roster, playerId, initialValues, reelId}) {
  const navigation = useNavigation();
  const newReelId = useClientId();
  const exportRequest = useExportReel(reelId ?? newReelId);
  const form = useForm({
    resolver: zodResolver(reelSchema),
    defaultValues: {...DEFAULT_VALUES, ...initialValues},
  });

  async function exportReel(values) {
    await exportRequest.mutateAsync(values);
    if (reelId) {
      navigation.popTo('Reel', {reelId});
    } else {
      navigation.replace('Reel', {reelId: newReelId});
    }
  }

  return (
    <ClipEditor
      title={title}
      form={form}
      pickLabel="Pick moments"
      orderLabel="Order and export"
      submitLabel="Export reel"
      canTrim
      renderPicker={gridProps => (
        <MomentPicker team={team} roster={roster} playerId={playerId} {...gridProps} />
      )}
      onSubmit={exportReel}>
      <View style={styles.fields}>
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Cross-court kills"
          enterKeyHint="done"
          style={styles.title}
        />
        <ReelStylePicker control={form.control} />
      </View>
    </ClipEditor>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: spacing.md},
  title: {flex: 1},
});

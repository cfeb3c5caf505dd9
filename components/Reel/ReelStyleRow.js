import {useWatch} from 'react-hook-form';

import {BottomSheet} from '../Common/BottomSheet';
import {Button} from '../Common/Button';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {useSheet} from '../Common/useSheet';
import {ORIENTATIONS} from './orientations';
import {ReelStyleFields} from './ReelStyleFields';

/** Sums up the reel's style, and opens its fields in a sheet. */
export function ReelStyleRow({control}) {
  const sheet = useSheet();
  const [orientation, hasTitleCard, hasMarker] = useWatch({
    control,
    name: ['orientation', 'hasTitleCard', 'hasMarker'],
  });
  const choices = [
    ORIENTATIONS[orientation].label,
    hasTitleCard && 'Title card',
    hasMarker && 'Spotlight',
  ];
  return (
    <>
      <ListCard>
        <ListRow
          icon="tune-variant"
          title="Style"
          subtitle={choices.filter(Boolean).join(' · ')}
          onPress={sheet.open}
        />
      </ListCard>
      <BottomSheet {...sheet.props} title="Style">
        <ReelStyleFields control={control} />
        <Button label="Done" onPress={sheet.close} />
      </BottomSheet>
    </>
  );
}

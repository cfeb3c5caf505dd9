import {useWatch} from 'react-hook-form';

import {BottomSheet} from '../Common/BottomSheet';
import {Button} from '../Common/Button';
import {PickerField} from '../Common/PickerField';
import {useSheet} from '../Common/useSheet';
import {ORIENTATIONS} from './orientations';
import {ReelStyleFields} from './ReelStyleFields';

export function ReelStylePicker({control}) {
  const sheet = useSheet();
  const orientation = useWatch({control, name: 'orientation'});
  return (
    <>
      <PickerField
        label="Style"
        text={ORIENTATIONS[orientation].ratioLabel}
        icon="tune-variant"
        onPress={sheet.open}
      />
      <BottomSheet {...sheet.props} title="Style">
        <ReelStyleFields control={control} />
        <Button label="Done" onPress={sheet.close} />
      </BottomSheet>
    </>
  );
}

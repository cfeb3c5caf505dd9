import {useState} from 'react';

import {colors} from '../../constants/theme';
import {BottomSheet} from '../Common/BottomSheet';
import {Button} from '../Common/Button';
import {Text} from '../Common/Text';
import {formatSetAndScore} from '../Video/moments';
import {moveBound} from './clipEditing';
import {ClipPreview} from './ClipPreview';
import {TrimBar} from './TrimBar';

/** Loops `clip`, and with `canTrim` edits its bounds. `onSubmit` receives the result. */
export function ClipSheet({isVisible, clip, canTrim, submitLabel, onSubmit, onClose}) {
  function submitClip(editedClip) {
    onSubmit(editedClip);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={clip.title} onClose={onClose}>
      <ClipLoop
        initialClip={clip}
        canTrim={canTrim}
        submitLabel={submitLabel}
        onSubmit={submitClip}
      />
    </BottomSheet>
  );
}

function ClipLoop({initialClip, canTrim, submitLabel, onSubmit}) {
  const [cue, setCue] = useState({clip: initialClip});
  const [positionMs, setPositionMs] = useState(initialClip.startMs);
  const {clip} = cue;
  const replayClip = () => setCue(current => ({clip: current.clip}));

  function holdBound(bound, timeMs) {
    const trimmedClip = moveBound(clip, bound, timeMs);
    setCue({clip: trimmedClip, heldMs: trimmedClip[bound]});
  }

  return (
    <>
      <Text color={colors.textSecondary}>
        vs {clip.opponent} · {formatSetAndScore(clip)}
      </Text>
      <ClipPreview clip={clip} cue={cue} onPositionChange={setPositionMs} onEnd={replayClip} />
      {canTrim && (
        <TrimBar clip={clip} positionMs={positionMs} onMove={holdBound} onRelease={replayClip} />
      )}
      <Button label={submitLabel} onPress={() => onSubmit(clip)} />
    </>
  );
}

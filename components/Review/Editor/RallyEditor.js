import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {corrections} from '../../../services/api/review';
import {Icon} from '../../Common/Icon';
import {OfflineBanner} from '../../Common/OfflineBanner';
import {ScrollContent} from '../../Common/ScrollContent';
import {showErrorToast} from '../../Common/Toast';
import {useSheet} from '../../Common/useSheet';
import {usePlayback} from '../../Video/usePlayback';
import {ChoiceTile, TileGrid} from '../ChoiceTile';
import {useCorrection} from '../useCorrection';
import {EditorPlayer} from './EditorPlayer';
import {RallyOptions} from './RallyOptions';
import {getRallyRange} from './rallyRanges';
import {suggestTouch} from './touchForm';
import {TouchList} from './TouchList';
import {TouchSheet} from './TouchSheet';
import {WinnerPicker} from './WinnerPicker';

/** Edits `rally`. Every change is saved at once. */
export function RallyEditor({match, rallies, rally, frame}) {
  const playback = usePlayback(match.videoUrl);
  const correction = useCorrection(match.id, {waitsForRallies: true});
  const touchSheet = useSheet();

  const playRally = useEffectEvent(() => playback.playClip(rally, () => playback.pause()));
  useEffect(() => playRally(), [rally.id]);

  function sendRequest(request) {
    correction.sendRequest(request, {onError: error => showErrorToast(error.message)});
  }
  const updateRally = changes => sendRequest(corrections.updateRally(rally.id, changes));

  const positionTools = [
    {
      label: 'Add touch',
      icon: 'plus-circle-outline',
      onUse: tMs => touchSheet.openFor(suggestTouch(rally, tMs)),
    },
    {label: 'Start here', icon: 'ray-start', onUse: startMs => updateRally({startMs})},
    {label: 'End here', icon: 'ray-end', onUse: endMs => updateRally({endMs})},
    {
      label: 'Split here',
      icon: 'content-cut',
      onUse: tMs => sendRequest(corrections.splitRally(rally.id, tMs)),
    },
  ];

  function applyTool({onUse}) {
    playback.pause();
    onUse(playback.store.getState().positionMs);
  }

  return (
    <>
      <EditorPlayer
        playback={playback}
        match={match}
        frame={frame}
        range={getRallyRange(rally, match)}
        rally={rally}
      />
      <ScrollContent contentStyle={styles.content}>
        <OfflineBanner />
        <View
          aria-disabled={correction.isDisabled}
          style={[styles.controls, correction.isDisabled && styles.disabled]}>
          <TileGrid>
            {positionTools.map(tool => (
              <ChoiceTile
                key={tool.label}
                label={tool.label}
                columnCount={positionTools.length}
                onPress={() => applyTool(tool)}>
                <Icon name={tool.icon} size={22} color={colors.accentText} />
              </ChoiceTile>
            ))}
          </TileGrid>
          <WinnerPicker
            match={match}
            value={rally.winner}
            onChange={winner => updateRally({winner})}
          />
          <TouchList actions={rally.actions} playback={playback} onEdit={touchSheet.openFor} />
          <RallyOptions match={match} rallies={rallies} rally={rally} onRequest={sendRequest} />
        </View>
      </ScrollContent>
      <TouchSheet {...touchSheet.props} match={match} touch={touchSheet.subject} waitsForRallies />
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.md},
  controls: {gap: spacing.md},
  disabled: {opacity: 0.5, pointerEvents: 'none'},
});

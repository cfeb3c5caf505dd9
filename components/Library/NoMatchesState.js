import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {StateView} from '../Common/StateView';
import {FirstMatchButton} from './FirstMatchButton';

export function NoMatchesState({team, isCompact}) {
  const canCapture = hasPermission(team, PERMISSIONS.captureVideo);
  return (
    <StateView
      icon={canCapture ? 'video-plus-outline' : 'play-box-multiple-outline'}
      title="No matches yet"
      message={
        canCapture
          ? 'Upload, record or stream a match. Rallies, stats and highlights follow on their own.'
          : 'Matches appear here as soon as your team films one.'
      }
      isCompact={isCompact}>
      {canCapture && <FirstMatchButton team={team} />}
    </StateView>
  );
}

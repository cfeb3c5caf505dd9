import {randomUUID} from 'expo-crypto';

import {usePlayers} from '../../services/api/players';
import {useTeam} from '../../services/api/teams';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Button} from '../Common/Button';
import {useSheet} from '../Common/useSheet';
import {listAddressees} from './commentForm';
import {CommentSheet} from './CommentSheet';

/** Pauses `playback` and starts a comment on `rally`. Renders nothing for a user who may not write. */
export function CommentButton({match, rally, playback, ...buttonProps}) {
  const sheet = useSheet();
  const isOnline = useIsOnline();
  const {data: team} = useTeam(match.teamId);
  const {data: players = []} = usePlayers(match.teamId);
  const addressees = listAddressees(team, players);
  if (addressees.length === 0) {
    return null;
  }

  function startComment() {
    playback.pause();
    sheet.openFor({commentId: randomUUID(), rally});
  }

  return (
    <>
      <Button
        icon="comment-plus-outline"
        disabled={!isOnline}
        onPress={startComment}
        {...buttonProps}
      />
      {sheet.subject && (
        <CommentSheet
          {...sheet.props}
          {...sheet.subject}
          matchId={match.id}
          addressees={addressees}
        />
      )}
    </>
  );
}

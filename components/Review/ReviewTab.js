import {useEffect} from 'react';

import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {useReview} from '../../services/api/review';
import {QueryView} from '../Common/QueryView';
import {ScrollContent} from '../Common/ScrollContent';
import {useSheet} from '../Common/useSheet';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {AssignPlayerSheet} from './Players/AssignPlayerSheet';
import {UnnamedPlayers} from './Players/UnnamedPlayers';
import {QuestionQueue} from './Queue/QuestionQueue';
import {ReprocessingNotice} from './ReprocessingNotice';
import {SetupSection} from './Setup/SetupSection';

export function ReviewTab({match, playback, isActive}) {
  const query = useReview(match.id);
  const assignSheet = useSheet();

  // The queue loops a clip of its own.
  useEffect(() => {
    if (isActive) {
      playback.pause();
    }
  }, [playback, isActive]);

  return (
    <QueryView
      query={query}
      subject="The review"
      skeleton={<CardsSkeleton heights={[26, 320, 160]} />}
      hasOfflineBanner={false}>
      {review => (
        <ScrollContent onRefresh={refetchActiveQueries}>
          {review.isReprocessing && <ReprocessingNotice />}
          <QuestionQueue match={match} review={review} isActive={isActive} />
          <UnnamedPlayers players={review.players} onAssign={assignSheet.openFor} />
          <SetupSection match={match} review={review} onAssign={assignSheet.openFor} />
          {assignSheet.subject && (
            <AssignPlayerSheet
              {...assignSheet.props}
              match={match}
              detected={assignSheet.subject}
            />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}

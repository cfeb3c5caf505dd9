import {useIsFocused, useNavigation} from '@react-navigation/native';

import {useTeamComments} from '../../services/api/comments';
import {ListCard} from '../Common/ListCard';
import {Section} from '../Common/Section';
import {CommentRow} from './CommentRow';
import {selectRecentComments} from './selectRecentComments';

/** Home's section of comments. Renders nothing without any. */
export function RecentComments({team}) {
  const navigation = useNavigation();
  const queryOptions = {subscribed: useIsFocused()};
  const {data: personalComments = []} = useTeamComments(team.id, {isPersonal: true}, queryOptions);
  const {data: teamComments = []} = useTeamComments(team.id, {isPersonal: false}, queryOptions);
  const comments = selectRecentComments(personalComments, teamComments);
  if (comments.length === 0) {
    return null;
  }
  return (
    <Section
      title="Comments"
      actionLabel="All comments"
      onAction={() => navigation.navigate('Comments', {teamId: team.id})}>
      <ListCard>
        {comments.map(comment => (
          <CommentRow key={comment.id} comment={comment} />
        ))}
      </ListCard>
    </Section>
  );
}

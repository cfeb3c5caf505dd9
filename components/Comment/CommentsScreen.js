import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useTeamComments} from '../../services/api/comments';
import {ChipRow} from '../Common/ChipRow';
import {Divider} from '../Common/Divider';
import {FilterChip} from '../Common/FilterChip';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {useRefreshControl} from '../Common/useRefreshControl';
import {getPagingProps} from '../Library/getPagingProps';
import {CommentRow} from './CommentRow';

const AUDIENCES = [
  {label: 'All', filters: {}},
  {label: 'Personal', filters: {isPersonal: true}},
  {label: 'For the team', filters: {isPersonal: false}},
];

/** Every comment in a team that the user may read. */
export function CommentsScreen({route}) {
  const [audience, setAudience] = useState(AUDIENCES[0]);
  const query = useTeamComments(route.params.teamId, audience.filters, {
    subscribed: useIsFocused(),
  });
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <Screen header={<NavigationBar title="Comments" />}>
      <ChipRow>
        {AUDIENCES.map(option => (
          <FilterChip
            key={option.label}
            label={option.label}
            isSelected={option === audience}
            onPress={() => setAudience(option)}
          />
        ))}
      </ChipRow>
      <QueryView query={query} subject="The comments">
        {comments => (
          <FlatList
            data={comments}
            renderItem={({item}) => <CommentRow comment={item} />}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <StateView
                isNested
                icon="comment-text-outline"
                title="No comments here"
                message="Comments start from a rally on a match’s page."
              />
            }
            refreshControl={refreshControl}
            indicatorStyle="white"
            contentContainerStyle={styles.content}
            {...getPagingProps(query, 'comments')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter},
});

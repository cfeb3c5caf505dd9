import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';
import {useRefreshControl} from '../Common/useRefreshControl';
import {getPagingProps} from './getPagingProps';
import {groupMatches, UPCOMING_TITLE} from './groupMatches';
import {MatchRow} from './MatchRow';

/** Lists `matches` by date. Only the next game is shown at first, so that a schedule cannot bury the videos. */
export function LibraryList({matches, query, isScheduleOnly}) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const refreshControl = useRefreshControl(query.refetch);
  const [isScheduleExpanded, setIsScheduleExpanded] = useState(false);

  const sections = groupMatches(matches).map(section =>
    section.title === UPCOMING_TITLE && !isScheduleExpanded && !isScheduleOnly
      ? {...section, data: section.data.slice(0, 1), hiddenCount: section.data.length - 1}
      : section,
  );

  const renderSectionHeader = ({section: {title, hiddenCount}}) => (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="label" color={colors.textMuted}>
        {title}
      </Text>
      {hiddenCount > 0 && (
        <TextLink
          label={`Show ${hiddenCount} more`}
          onPress={() => setIsScheduleExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </View>
  );

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={match => match.id}
      renderItem={({item}) => <MatchRow match={item} />}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      {...getPagingProps(query)}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 14,
  },
  expandButton: {marginVertical: -14},
});

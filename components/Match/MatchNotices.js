import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {BottomSheet} from '../Common/BottomSheet';
import {Notice} from '../Common/Notice';
import {useSheet} from '../Common/useSheet';
import {SetScoresSheet} from '../Review/Setup/SetScoresSheet';
import {SideSheet} from '../Review/Setup/SideSheet';
import {useCanReview} from '../Review/useCanReview';
import {NoticeLine} from './NoticeLine';
import {NOTICES_BY_CODE} from './notices';

function summarizeNotices([first, ...others]) {
  return others.length > 0 ? `${first.title}, and ${others.length} more` : first.title;
}

/** One line for the limits of the match's video and analysis; it opens their explanations and fixes. */
export function MatchNotices({match}) {
  const navigation = useNavigation();
  const canReview = useCanReview(match);
  const noticeSheet = useSheet();
  const sideSheet = useSheet();
  const scoresSheet = useSheet();
  const [chosenFixName, setChosenFixName] = useState(null);
  const notices = match.notices.map(code => NOTICES_BY_CODE[code]).filter(Boolean);
  const fixOpeners = {
    court: () => navigation.navigate('CourtEditor', {matchId: match.id}),
    side: sideSheet.open,
    scores: scoresSheet.open,
  };

  function chooseFix({name}) {
    setChosenFixName(name);
    noticeSheet.close();
  }

  function openChosenFix() {
    setChosenFixName(null);
    fixOpeners[chosenFixName]?.();
  }

  return (
    <>
      {notices.length > 0 && (
        <NoticeLine
          icon="information-outline"
          text={summarizeNotices(notices)}
          onPress={noticeSheet.open}
        />
      )}
      <BottomSheet {...noticeSheet.props} title="About this analysis" onHidden={openChosenFix}>
        <View style={styles.notices}>
          {notices.map(({title, message, fix}) => (
            <Notice
              key={title}
              title={title}
              message={message}
              actionLabel={fix?.label}
              onAction={canReview && fix && (() => chooseFix(fix))}
            />
          ))}
        </View>
      </BottomSheet>
      <SideSheet {...sideSheet.props} match={match} />
      <SetScoresSheet {...scoresSheet.props} match={match} />
    </>
  );
}

const styles = StyleSheet.create({
  notices: {gap: spacing.sm},
});

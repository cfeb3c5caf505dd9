import {StyleSheet} from 'react-native';

import {colors, radii} from '../../../constants/theme';
import {useReview} from '../../../services/api/review';
import {BottomSheet} from '../../Common/BottomSheet';
import {QueryView} from '../../Common/QueryView';
import {Text} from '../../Common/Text';
import {CardsSkeleton} from '../../Stats/CardsSkeleton';
import {AnswerButtons} from '../Queue/AnswerButtons';
import {listEndAnswers} from './courtEnds';
import {SetupPicture} from './SetupPicture';

export function SideSheet({match, ...sheetProps}) {
  return (
    <BottomSheet {...sheetProps} title="Which side is yours?">
      <SideChoices match={match} onDone={sheetProps.onClose} />
    </BottomSheet>
  );
}

function SideChoices({match, onDone}) {
  const query = useReview(match.id);
  return (
    <QueryView
      query={query}
      subject="The picture"
      skeleton={<CardsSkeleton heights={[40, 190, 44]} hasGutter={false} />}
      hasOfflineBanner={false}
      isCompact>
      {({frame}) => (
        <>
          <Text color={colors.textSecondary}>
            Find {match.teamName} at the first serve. We follow every change of ends from there.
          </Text>
          <SetupPicture frame={frame} hasEndLabels style={styles.picture} />
          <AnswerButtons
            matchId={match.id}
            answers={listEndAnswers(match.id, frame)}
            onAnswered={onDone}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  picture: {borderRadius: radii.card},
});

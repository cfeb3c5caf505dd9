import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {Card} from '../../Common/Card';
import {ListRow} from '../../Common/ListRow';
import {Notice} from '../../Common/Notice';
import {SectionHeader} from '../../Common/SectionHeader';
import {Text} from '../../Common/Text';
import {TextLink} from '../../Common/TextLink';
import {useSheet} from '../../Common/useSheet';
import {ParticipantBadge} from '../../Stats/ParticipantBadge';
import {EditRallyButton} from '../Editor/EditRallyButton';
import {TouchSheet} from '../Editor/TouchSheet';
import {SetScoresSheet} from '../Setup/SetScoresSheet';
import {SetupPicture} from '../Setup/SetupPicture';
import {AnswerButtons} from './AnswerButtons';
import {describeQuestion} from './describeQuestion';
import {QuestionClip} from './QuestionClip';
import {getQuestionKey, useQueuePosition} from './useQueuePosition';

const SETUP_KINDS = new Set(['home_end', 'court']);

/** Asks the questions of `review` one at a time, those that change the box score most first. */
export function QuestionQueue({match, review, isActive}) {
  const sheets = {touch: useSheet(), scores: useSheet()};
  return (
    <>
      {review.questions.length > 0 ? (
        <CurrentQuestion match={match} review={review} isActive={isActive} sheets={sheets} />
      ) : (
        <Notice
          icon="check-circle"
          color={colors.success}
          title="No touches or scores to check"
          message="If you spot a mistake, open its rally in the Rallies tab and tap Edit."
        />
      )}
      <TouchSheet {...sheets.touch.props} match={match} touch={sheets.touch.subject} />
      <SetScoresSheet {...sheets.scores.props} match={match} />
    </>
  );
}

function CurrentQuestion({match, review: {questions, questionCount, frame}, isActive, sheets}) {
  const {index, skipQuestion} = useQueuePosition(questions);
  const question = questions[index];
  const {kind, rally, action} = question;
  const {heading, title, subtitle, answers} = describeQuestion(question, match, frame);
  const isSetup = SETUP_KINDS.has(kind);

  return (
    <View style={styles.question}>
      <SectionHeader title={heading}>
        <Text variant="caption" color={colors.textMuted}>
          {index + 1} of {questionCount} to check
        </Text>
      </SectionHeader>
      <Card style={styles.card}>
        {isSetup ? (
          <SetupPicture frame={frame} hasEndLabels={kind === 'home_end'} />
        ) : (
          <QuestionClip match={match} frame={frame} question={question} isActive={isActive} />
        )}
        <View style={styles.body}>
          <ListRow
            leading={
              action && <ParticipantBadge participant={action.player} side={action.teamSide} />
            }
            title={title}
            subtitle={subtitle}
          />
          <AnswerButtons
            key={getQuestionKey(question)}
            matchId={match.id}
            answers={answers}
            onOpenSheet={name => sheets[name].openFor(action)}
          />
        </View>
      </Card>
      <View style={styles.links}>
        {rally && !isSetup && (
          <EditRallyButton match={match} rally={rally} label="Edit rally" style={styles.edit} />
        )}
        {questions.length > 1 && <TextLink label="Skip for now" onPress={skipQuestion} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: {gap: spacing.sm},
  card: {padding: 0},
  body: {padding: spacing.md, paddingTop: 0},
  links: {flexDirection: 'row', justifyContent: 'flex-end', marginVertical: -spacing.sm},
  edit: {marginRight: 'auto', paddingHorizontal: 0},
});

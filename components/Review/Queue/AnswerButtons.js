import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../constants/theme';
import {Button} from '../../Common/Button';
import {CorrectionButton} from '../CorrectionButton';
import {CorrectionError} from '../CorrectionError';
import {useCorrection} from '../useCorrection';

/** A row of the `answers` from describeQuestion. `onAnswered` follows a successful request. */
export function AnswerButtons({matchId, answers, onOpenSheet, onAnswered}) {
  const navigation = useNavigation();
  const correction = useCorrection(matchId);

  function renderAnswer({request, sheet, route, ...answerProps}) {
    const props = {variant: 'neutral', isCompact: true, style: styles.button, ...answerProps};
    return request ? (
      <CorrectionButton
        key={props.label}
        correction={correction}
        request={request}
        onSuccess={onAnswered}
        {...props}
      />
    ) : (
      <Button
        key={props.label}
        disabled={correction.isDisabled}
        onPress={() => (route ? navigation.navigate(route.name, route.params) : onOpenSheet(sheet))}
        {...props}
      />
    );
  }

  return (
    <View style={styles.answers}>
      <View style={styles.row}>{answers.map(renderAnswer)}</View>
      <CorrectionError correction={correction} />
    </View>
  );
}

const styles = StyleSheet.create({
  answers: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
});

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {corrections, useReview} from '../../../services/api/review';
import {Button} from '../../Common/Button';
import {DiscardGuard} from '../../Common/DiscardGuard';
import {Field} from '../../Common/Field';
import {NavigationBar} from '../../Common/NavigationBar';
import {QueryScreen} from '../../Common/QueryScreen';
import {Screen} from '../../Common/Screen';
import {ScrollContent} from '../../Common/ScrollContent';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {Text} from '../../Common/Text';
import {CardsSkeleton} from '../../Stats/CardsSkeleton';
import {CorrectionButton} from '../CorrectionButton';
import {CorrectionError} from '../CorrectionError';
import {useCorrection} from '../useCorrection';
import {CourtMagnifier} from './CourtMagnifier';
import {CourtOverview} from './CourtOverview';
import {
  CORNER_COUNT,
  COURT_VIEWS,
  listPointNames,
  movePoint,
  toOutline,
  toPoints,
} from './courtPoints';

const TITLE = 'Court and net';
const VIEW_OPTIONS = Object.entries(COURT_VIEWS).map(([value, {label}]) => ({value, label}));

export function CourtEditorScreen({route}) {
  const {matchId} = route.params;
  const query = useReview(matchId);
  return (
    <QueryScreen
      query={query}
      title={TITLE}
      subject="The court"
      skeleton={<CardsSkeleton heights={[210, 44, 150]} />}>
      {({frame}) => <CourtEditor matchId={matchId} frame={frame} />}
    </QueryScreen>
  );
}

function createDraft(view, outline) {
  const points = outline ? toPoints(outline) : COURT_VIEWS[view].defaultPoints;
  return {view, points, selectedIndex: 0, isDirty: false};
}

function CourtEditor({matchId, frame}) {
  const navigation = useNavigation();
  const correction = useCorrection(matchId);
  const detectedView = frame.isSideView ? 'side' : 'endLine';
  const [draft, setDraft] = useState(() => createDraft(detectedView, frame.court));
  const {view, points, selectedIndex} = draft;

  const selectView = next => setDraft(createDraft(next, next === detectedView && frame.court));
  const selectPoint = index => setDraft(current => ({...current, selectedIndex: index}));
  function moveSelectedPoint(delta) {
    setDraft(current => ({
      ...current,
      points: movePoint(current.points, current.selectedIndex, delta),
      isDirty: true,
    }));
  }
  const pointProps = {frame, points, selectedIndex, onMove: moveSelectedPoint};

  const footer = (
    <>
      <CorrectionError correction={correction} />
      <CorrectionButton
        correction={correction}
        request={corrections.setCourt(matchId, toOutline(points))}
        label="Save court"
        onSuccess={() => navigation.popTo('Match', {matchId})}
      />
    </>
  );
  return (
    <Screen
      isFlat
      header={<NavigationBar title={TITLE} subtitle="Drag each point into place" />}
      footer={footer}>
      <CourtOverview {...pointProps} onSelect={selectPoint} />
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.selection}>
          <View aria-live="polite" style={styles.titles}>
            <Text variant="title">{listPointNames(view)[selectedIndex]}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {selectedIndex < CORNER_COUNT
                ? 'It may lie outside the picture'
                : 'Right above the sideline'}
            </Text>
          </View>
          <Button
            label="Next point"
            variant="outline"
            isCompact
            onPress={() => selectPoint((selectedIndex + 1) % points.length)}
          />
        </View>
        <CourtMagnifier {...pointProps} />
        <Field label="The camera stood">
          <SegmentedControl
            label="The camera stood"
            options={VIEW_OPTIONS}
            value={view}
            onChange={next => next !== view && selectView(next)}
          />
        </Field>
      </ScrollContent>
      <DiscardGuard isDirty={draft.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingVertical: spacing.md},
  selection: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
});

import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {corrections} from '../../../services/api/review';
import {Button} from '../../Common/Button';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {NavigationBar} from '../../Common/NavigationBar';
import {QueryScreen} from '../../Common/QueryScreen';
import {Screen} from '../../Common/Screen';
import {ScrollContent} from '../../Common/ScrollContent';
import {CardsSkeleton} from '../../Stats/CardsSkeleton';
import {usePlayback} from '../../Video/usePlayback';
import {CorrectionButton} from '../CorrectionButton';
import {CorrectionError} from '../CorrectionError';
import {formatExactTime} from '../reviewFormats';
import {useCorrection} from '../useCorrection';
import {useMatchWithReview} from '../useMatchWithReview';
import {EditorPlayer} from './EditorPlayer';
import {WinnerPicker} from './WinnerPicker';

const TITLE = 'Add a rally';
const BOUNDS = [
  {name: 'startMs', title: 'Serve', hint: 'Stop the video on the serve'},
  {name: 'endMs', title: 'End', hint: 'Then where the ball is dead'},
];

/** Adds a rally between the route's `startMs` and `endMs`, then opens it for its touches. */
export function NewRallyScreen({route}) {
  const {matchId, ...range} = route.params;
  const query = useMatchWithReview(matchId);
  return (
    <QueryScreen
      query={query}
      title={TITLE}
      subject="This match"
      skeleton={<CardsSkeleton heights={[200, 130, 44]} />}>
      {data => <NewRallyForm {...data} range={range} />}
    </QueryScreen>
  );
}

function NewRallyForm({match, rallies, review, range}) {
  const navigation = useNavigation();
  const playback = usePlayback(match.videoUrl);
  const correction = useCorrection(match.id, {waitsForRallies: true});
  const [draft, setDraft] = useState({});
  const {startMs, endMs} = draft;
  const addedRallyId = rallies.find(
    rally => rally.startMs === startMs && rally.endMs === endMs,
  )?.id;

  useEffect(() => playback.seek(range.startMs), [playback, range.startMs]);
  useEffect(() => {
    if (addedRallyId) {
      navigation.replace('RallyEditor', {matchId: match.id, rallyId: addedRallyId});
    }
  }, [navigation, match.id, addedRallyId]);

  const markBound = name => setDraft({...draft, [name]: playback.store.getState().positionMs});

  const footer = (
    <>
      <CorrectionError correction={correction} />
      <CorrectionButton
        correction={correction}
        request={corrections.createRally(match.id, draft)}
        label="Add rally"
        disabled={startMs === undefined || endMs === undefined}
      />
    </>
  );
  return (
    <Screen isFlat header={<NavigationBar title={TITLE} />} footer={footer}>
      <EditorPlayer
        playback={playback}
        match={match}
        frame={review.frame}
        range={range}
        rally={startMs === undefined ? null : {startMs, endMs: endMs ?? startMs, actions: []}}
      />
      <ScrollContent>
        <ListCard>
          {BOUNDS.map(({name, title, hint}) => (
            <ListRow
              key={name}
              title={title}
              subtitle={name in draft ? formatExactTime(draft[name]) : hint}
              trailing={
                <Button
                  label="Mark"
                  aria-label={`Mark the ${title.toLowerCase()}`}
                  icon={name in draft ? 'check' : undefined}
                  variant="outline"
                  isCompact
                  onPress={() => markBound(name)}
                />
              }
            />
          ))}
        </ListCard>
        <WinnerPicker
          match={match}
          value={draft.winner}
          onChange={winner => setDraft({...draft, winner})}
        />
      </ScrollContent>
    </Screen>
  );
}

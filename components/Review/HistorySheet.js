import {View} from 'react-native';

import {corrections} from '../../services/api/review';
import {BottomSheet} from '../Common/BottomSheet';
import {formatDateTime} from '../Common/formatting';
import {ListRow} from '../Common/ListRow';
import {StateView} from '../Common/StateView';
import {CorrectionButton} from './CorrectionButton';
import {CorrectionError} from './CorrectionError';
import {useCorrection} from './useCorrection';

/** Every coach's corrections of a match. Any one of `entries` can be undone. */
export function HistorySheet({matchId, entries, ...sheetProps}) {
  return (
    <BottomSheet {...sheetProps} title="Corrections">
      {entries.length > 0 ? (
        <HistoryList matchId={matchId} entries={entries} />
      ) : (
        <StateView
          isCompact
          icon="history"
          title="No corrections"
          message="Answer a question, or edit a rally from the Rallies tab. Each change is listed here, ready to undo."
        />
      )}
    </BottomSheet>
  );
}

function HistoryList({matchId, entries}) {
  const correction = useCorrection(matchId);
  return (
    <View>
      <CorrectionError correction={correction} />
      {entries.map(({id, summary, authorName, createdAt}) => (
        <ListRow
          key={id}
          title={summary}
          subtitle={[authorName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
          trailing={
            <CorrectionButton
              correction={correction}
              request={corrections.undoCorrection(id)}
              label="Undo"
              aria-label={`Undo: ${summary}`}
              variant="outline"
              isCompact
            />
          }
        />
      ))}
    </View>
  );
}

import {useScoreSheet} from '../../../services/api/stats';
import {BottomSheet} from '../../Common/BottomSheet';
import {QueryView} from '../../Common/QueryView';
import {CardsSkeleton} from '../../Stats/CardsSkeleton';

/**
 * A sheet that picks among a match's players. `children({home, away, roster})` gets the rows of the
 * score sheet, which are the whole roster and everyone else who was detected.
 */
export function ParticipantsSheet({matchId, children, ...sheetProps}) {
  const query = useScoreSheet(matchId, null);
  return (
    <BottomSheet {...sheetProps}>
      <QueryView
        query={query}
        subject="The players"
        skeleton={<CardsSkeleton heights={[44, 200, 52]} hasGutter={false} />}
        hasOfflineBanner={false}
        isCompact>
        {({home, away}) =>
          children({
            home: home.players,
            away: away.players,
            roster: home.players.filter(player => player.kind === 'roster'),
          })
        }
      </QueryView>
    </BottomSheet>
  );
}

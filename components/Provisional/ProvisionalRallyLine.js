import {useProvisionalRefresh} from '../../services/api/provisionalStats';
import {useRallies} from '../../services/api/rallies';
import {RallyLine} from '../Match/RallyLine';

const selectLatestSet = rallies => rallies.filter(rally => rally.setNo === rallies.at(-1).setNo);

/** The rally line of the latest set found so far. It is a bare axis until the rallies have loaded. */
export function ProvisionalRallyLine({match}) {
  const {data: rallies = []} = useRallies(match.id, {select: selectLatestSet});
  useProvisionalRefresh(match);
  return <RallyLine rallies={rallies} />;
}

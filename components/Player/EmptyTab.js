import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {ScrollContent} from '../Common/ScrollContent';
import {StateView} from '../Common/StateView';

/** A tab's empty state, which can be pulled to refresh. */
export function EmptyTab(stateProps) {
  return (
    <ScrollContent onRefresh={refetchActiveQueries}>
      <StateView isNested {...stateProps} />
    </ScrollContent>
  );
}

import {useNavigation} from '@react-navigation/native';

import {useIsOnline} from '../../../services/api/useIsOnline';
import {Button} from '../../Common/Button';
import {useCanReview} from '../useCanReview';

/** Opens the editor of `rally`. Renders nothing for a user who may not review `match`. */
export function EditRallyButton({match, rally, ...buttonProps}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canReview = useCanReview(match);
  return (
    canReview && (
      <Button
        aria-label="Edit rally"
        icon="pencil-outline"
        variant="text"
        isCompact
        disabled={!isOnline}
        onPress={() => navigation.navigate('RallyEditor', {matchId: match.id, rallyId: rally.id})}
        {...buttonProps}
      />
    )
  );
}

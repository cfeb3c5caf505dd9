import {useNavigation} from '@react-navigation/native';

import {useRetryAnalysis} from '../../services/api/matches';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {IconButton} from '../Common/IconButton';
import {OptionSheet} from '../Common/OptionSheet';
import {useSheet} from '../Common/useSheet';
import {DeleteMatchSheet} from './DeleteMatchSheet';

export function MatchMenu({match}) {
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const analyzeSheet = useSheet();
  const deleteSheet = useSheet();
  const analysis = useRetryAnalysis();

  const options = [
    {value: 'edit', label: 'Edit match', icon: 'pencil-outline'},
    match.status === 'ready' &&
      match.videoUrl && {value: 'analyze', label: 'Analyze again', icon: 'refresh'},
    {value: 'delete', label: 'Delete match', icon: 'trash-can-outline', isDestructive: true},
  ].filter(Boolean);
  const handlers = {
    edit: () => navigation.navigate('EditMatch', {matchId: match.id}),
    analyze: analyzeSheet.open,
    delete: deleteSheet.open,
  };

  return (
    <>
      <IconButton icon="dots-horizontal" label="Match options" onPress={menuSheet.open} />
      <OptionSheet
        {...menuSheet.props}
        title={`vs ${match.opponent}`}
        options={options}
        onSelect={value => handlers[value]()}
      />
      <ConfirmRequestSheet
        {...analyzeSheet.props}
        title="Analyze this match again?"
        message="Its page shows only the video until the analysis finishes. Your corrections are kept."
        confirmLabel="Start analysis"
        onConfirm={() => analysis.mutateAsync(match.id)}
      />
      <DeleteMatchSheet {...deleteSheet.props} match={match} onDeleted={navigation.goBack} />
    </>
  );
}

import {useMutation} from '@tanstack/react-query';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, sizes} from '../../constants/theme';
import {fetchScoreSheetFile} from '../../services/api/stats';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {IconButton} from '../Common/IconButton';
import {OptionSheet} from '../Common/OptionSheet';
import {showErrorToast} from '../Common/Toast';
import {useSheet} from '../Common/useSheet';
import {getExportFileName} from './exportFileName';

const MIME_TYPES = {pdf: 'application/pdf', csv: 'text/csv'};
const FORMAT_OPTIONS = [
  {value: 'pdf', label: 'PDF', description: 'Both teams, ready to print', icon: 'printer-outline'},
  {value: 'csv', label: 'CSV', description: 'Opens in any spreadsheet', icon: 'table'},
];

/** Shares the score sheet of set `setNo`, or of the match when it is null. */
export function ExportButton({match, setNo}) {
  const {sharing} = useServices();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const {mutate: exportSheet, isPending} = useMutation({
    mutationFn: async format =>
      sharing.shareFile({
        fileName: getExportFileName(match, setNo, format),
        mimeType: MIME_TYPES[format],
        content: await fetchScoreSheetFile(match, format, setNo),
      }),
    onError: () => showErrorToast('Couldn’t export the score sheet. Try again.'),
  });

  return (
    <>
      {isPending ? (
        <ActivityIndicator
          accessible
          accessibilityLabel="Exporting"
          color={colors.accentText}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="tray-arrow-down"
          label="Export score sheet"
          variant="filled"
          size={22}
          onPress={
            isOnline ? sheet.open : () => showErrorToast('You’re offline. Reconnect to export.')
          }
        />
      )}
      <OptionSheet
        {...sheet.props}
        title={setNo === null ? 'Export score sheet' : `Export set ${setNo}`}
        options={FORMAT_OPTIONS}
        onSelect={exportSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {width: sizes.target, height: sizes.target},
});

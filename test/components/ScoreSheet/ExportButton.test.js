import {onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';

import {showErrorToast} from '../../../components/Common/Toast';
import {ExportButton} from '../../../components/ScoreSheet/ExportButton';
import {fetchScoreSheetFile} from '../../../services/api/stats';
import {ServicesContext} from '../../../services/ServicesContext';
import {createFakeSharing} from '../../fakes/sharing';

jest.mock('../../../components/Common/Toast');
jest.mock('../../../services/api/stats', () => ({fetchScoreSheetFile: jest.fn()}));

const match = {id: 'match', opponent: 'Northgate', date: new Date(2027, 0, 2, 18)};

async function pressExport(sharing) {
  const queryClient = new QueryClient({defaultOptions: {mutations: {gcTime: Infinity}}});
  await render(
    <ServicesContext value={{sharing}}>
      <QueryClientProvider client={queryClient}>
        <ExportButton match={match} setNo={null} />
      </QueryClientProvider>
    </ServicesContext>,
  );
  await fireEvent.press(screen.getByLabelText('Export score sheet'));
}

beforeEach(() => onlineManager.setOnline(true));

test('shares the downloaded file', async () => {
  const sharing = createFakeSharing();
  fetchScoreSheetFile.mockResolvedValue('%PDF');
  await pressExport(sharing);

  await fireEvent.press(screen.getByText('PDF'));

  const expected = {
    fileName: '2027-01-02 vs Northgate.pdf',
    mimeType: 'application/pdf',
    content: '%PDF',
  };
  await waitFor(() => expect(sharing.sharedFiles).toEqual([expected]));
});

test('says so when the download fails', async () => {
  fetchScoreSheetFile.mockRejectedValue(new Error('network'));
  await pressExport(createFakeSharing());

  await fireEvent.press(screen.getByText('CSV'));

  await waitFor(() =>
    expect(showErrorToast).toHaveBeenCalledWith(expect.stringContaining('Couldn’t export')),
  );
});

test('explains that exporting needs a connection', async () => {
  onlineManager.setOnline(false);

  await pressExport(createFakeSharing());

  expect(showErrorToast).toHaveBeenCalledWith(expect.stringContaining('offline'));
});

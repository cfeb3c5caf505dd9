import {onlineManager} from '@tanstack/react-query';
import {fireEvent, render, screen} from '@testing-library/react-native';

import {QueryView} from '../../../components/Common/QueryView';
import {Text} from '../../../components/Common/Text';

function renderQuery(query) {
  return render(
    <QueryView query={query} subject="This match" isCompact>
      {data => <Text>{data}</Text>}
    </QueryView>,
  );
}

beforeEach(() => onlineManager.setOnline(true));

test('shows a skeleton while loading', async () => {
  await renderQuery({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after a timeout', async () => {
  const refetch = jest.fn();
  await renderQuery({error: {code: 'timeout'}, refetch});

  await fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached content after a failed refresh', async () => {
  await renderQuery({data: 'Cached', error: {code: 'network'}});

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText('Showing what was saved')).toBeOnTheScreen();
});

test('shows cached content under the offline banner', async () => {
  onlineManager.setOnline(false);
  await renderQuery({data: 'Cached', isPaused: true});

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('replaces cached content with "Not allowed" after a 403', async () => {
  await renderQuery({data: 'Cached', error: {status: 403}});

  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  expect(screen.queryByText('Cached')).toBeNull();
});

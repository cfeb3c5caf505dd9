import {render, screen} from '@testing-library/react-native';

import {BottomSheet} from '../../../components/Common/BottomSheet';
import {QueuedSheet} from '../../../components/Common/QueuedSheet';

function Sheets({isOtherVisible}) {
  return (
    <>
      <BottomSheet isVisible={isOtherVisible} title="Other" />
      <QueuedSheet title="Queued" />
    </>
  );
}

test('waits while another sheet is open', async () => {
  await render(<Sheets isOtherVisible />);

  expect(screen.queryByText('Queued')).not.toBeOnTheScreen();
});

test('opens once the other sheet has closed', async () => {
  await render(<Sheets isOtherVisible />);

  await screen.rerender(<Sheets isOtherVisible={false} />);

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

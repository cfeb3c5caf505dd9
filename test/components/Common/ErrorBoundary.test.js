import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {ErrorBoundary} from '../../../components/Common/ErrorBoundary';

const renderingError = new Error('rendering failed');

async function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw renderingError;
  });
  await render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  return {Content, onError};
}

test('reports a rendering error', async () => {
  const {onError} = await renderFailingContent();
  expect(onError).toHaveBeenCalledWith(renderingError);
});

test('mounts its content again on request', async () => {
  const {Content} = await renderFailingContent();
  Content.mockImplementation(() => <Text>Home</Text>);

  await fireEvent.press(screen.getByRole('button', {name: 'Back to Rallyline'}));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

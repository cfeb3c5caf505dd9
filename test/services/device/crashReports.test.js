import Bugsnag from '@bugsnag/expo';

import {crashReports} from '../../../services/device/crashReports';

jest.mock('@bugsnag/expo', () => ({start: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test('does not start Bugsnag without a key', () => {
  crashReports.start(undefined);
  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('removes signed URLs from error messages', () => {
  crashReports.start('key');
  const event = {
    errors: [{errorMessage: 'Cannot open https://example.com/media/secret/a.mp4 now'}],
  };

  Bugsnag.start.mock.lastCall[0].onError(event);

  expect(event.errors[0].errorMessage).toBe('Cannot open [URL] now');
});

test('delays the fatal handler so that the report is saved first', () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  ErrorUtils.setGlobalHandler(handleError);
  crashReports.start('key');

  ErrorUtils.getGlobalHandler()(new Error('fatal'), true);

  expect(handleError).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(handleError).toHaveBeenCalledWith(new Error('fatal'), true);
});

import Bugsnag from '@bugsnag/expo';

import {ApiError} from '../../../services/api/errors';
import {crashReports} from '../../../services/device/crashReports';

jest.mock('@bugsnag/expo', () => ({start: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test('does not start Bugsnag without a key', () => {
  crashReports.start(undefined);
  expect(Bugsnag.start).not.toHaveBeenCalled();
});

function getReportedMessage(originalError) {
  crashReports.start('key');
  const errors = [{errorClass: originalError.name, errorMessage: originalError.message}];
  Bugsnag.start.mock.lastCall[0].onError({errors, originalError});
  return errors[0].errorMessage;
}

test('removes signed URLs from the message of an engine error', () => {
  const error = new TypeError('Cannot open https://example.com/media/secret/a.mp4 now');
  expect(getReportedMessage(error)).toBe('Cannot open [URL] now');
});

test('reports only the code of an API error', () => {
  const error = new ApiError({code: 'jersey_used', message: 'Riley Okafor already wears 7'});
  expect(getReportedMessage(error)).toBe('jersey_used');
});

test('omits the message of any other error', () => {
  expect(getReportedMessage(new Error('Cannot write Riley Okafor.png'))).toBe('[redacted]');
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

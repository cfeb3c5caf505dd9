import Bugsnag from '@bugsnag/expo';

// Bugsnag saves a fatal report with an asynchronous file write, which the default handler would cut short.
const FATAL_HANDLER_DELAY_MS = 500;
const URL_PATTERN = /\b[a-z]+:\/\/\S+/gi;
const ENGINE_ERROR_CLASSES = new Set(['TypeError', 'ReferenceError', 'RangeError']);

// Messages of the server, the system and libraries can hold tokens and athletes' names.
function redactMessages(event) {
  for (const error of event.errors) {
    error.errorMessage = ENGINE_ERROR_CLASSES.has(error.errorClass)
      ? error.errorMessage.replace(URL_PATTERN, '[URL]')
      : String(event.originalError?.code ?? '[redacted]');
  }
}

export const crashReports = {
  /** Does nothing without `apiKey`. */
  start(apiKey) {
    if (!apiKey) {
      return;
    }
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      setTimeout(() => handleError(error, isFatal), FATAL_HANDLER_DELAY_MS),
    );
    // Request and log breadcrumbs would hold tokens and athletes' names.
    Bugsnag.start({apiKey, enabledBreadcrumbTypes: ['state'], onError: redactMessages});
  },

  reportError(error) {
    if (Bugsnag.isStarted()) {
      Bugsnag.notify(error);
    }
  },
};

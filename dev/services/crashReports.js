export const crashReports = {
  reportError: error => window.reportError(error),
};

// A page cannot clear the browser's cache or downloads.
export const fileCache = {removeAllFiles: async () => {}};

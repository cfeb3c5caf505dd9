export const webBrowser = {
  openPage: async url => window.open(url),
};

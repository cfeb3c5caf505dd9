/** A sharing service that records its files in `sharedFiles`. */
export function createFakeSharing() {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}

// Desktop browsers have no share sheet, so the file is downloaded.
export const sharing = {
  async shareFile({fileName, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

/** Records what the app shares in `sharedItems`, and downloads shared files. */
export function createDownloadSharing() {
  const sharedItems = [];

  return {
    sharedItems,
    async shareText(content) {
      sharedItems.push(content);
    },
    async shareFile(file) {
      sharedItems.push(file);
      const link = document.createElement('a');
      link.href = file.uri;
      link.download = file.name;
      link.click();
    },
  };
}

/** @returns {import('./adapterTypes').Sharing} */
export function createSharing(Share) {
  return {
    async shareText({title, text}) {
      await Share.open({
        title,
        subject: title,
        message: text,
        failOnCancel: false,
      });
    },

    // On Android the library can share only files in the cache directory.
    async shareFile({uri, name, type}) {
      await Share.open({url: uri, type, subject: name, failOnCancel: false});
    },
  };
}

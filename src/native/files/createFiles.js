import {createDownloads} from './downloads';
import {createPhotoFiles} from './photoFiles';
import {pickDocument} from './pickDocument';

/** @returns {import('../adapterTypes').Files} */
export function createFiles({BlobUtil, DocumentPicker, clock}) {
  return {
    ...createPhotoFiles(BlobUtil),
    ...createDownloads(BlobUtil, clock),
    // React Native's FormData streams the file that such an object names.
    createMultipartPart: async ({uri, name, type}) => ({uri, name, type}),
    pickDocument: () => pickDocument(DocumentPicker),
  };
}

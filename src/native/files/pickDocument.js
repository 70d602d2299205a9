async function openPicker({pick, types, errorCodes}) {
  try {
    // Android's providers also label CSV files as plain text or as XLS.
    const [document] = await pick({
      type: [types.csv, types.xlsx, types.plainText, types.xls],
    });
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function pickDocument(DocumentPicker) {
  const document = await openPicker(DocumentPicker);
  if (!document) {
    return null;
  }
  const name = document.name ?? 'import';

  // An import uploads the file several times, and the picked URI can expire.
  const [copy] = await DocumentPicker.keepLocalCopy({
    files: [{uri: document.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    // Android refuses a multipart part without a type.
    type: document.type ?? 'application/octet-stream',
    sizeBytes: document.size,
  };
}

async function openPicker({pick, types, errorCodes}) {
  try {
    // Android's providers also label CSV files as plain text or as XLS.
    const [pickedFile] = await pick({
      type: [types.csv, types.xlsx, types.plainText, types.xls],
    });
    return pickedFile;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function pickDocument(DocumentPicker) {
  const pickedFile = await openPicker(DocumentPicker);
  if (!pickedFile) {
    return null;
  }
  const name = pickedFile.name ?? 'import';

  // An import uploads the file several times, and the picked URI can expire.
  const [copy] = await DocumentPicker.keepLocalCopy({
    files: [{uri: pickedFile.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    // Android refuses a multipart part without a type.
    type: pickedFile.type ?? 'application/octet-stream',
    sizeBytes: pickedFile.size,
  };
}

import {postImport} from '../../api/imports';
import {CodedError} from '../../domain/codedError';
import {EXPORT_MEDIA_TYPES, hasDateRange} from '../../domain/exports';
import {MAX_IMPORT_FILE_BYTES} from '../../domain/imports';

/** Resolves to the server's report. `options` are further parts of the import form. */
export const uploadImportFile =
  ({entity, file, mapping, dryRun, onUploadProgress, ...options}) =>
  async (_dispatch, _getState, {adapters, apiClient}) => {
    if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
      throw new CodedError(
        'payloadTooLarge',
        `file.sizeBytes must be <= ${MAX_IMPORT_FILE_BYTES}, got ${file.sizeBytes}`,
      );
    }
    const form = {
      ...options,
      mapping: JSON.stringify(mapping),
      dryRun: JSON.stringify(dryRun),
      region: adapters.locale.regionCode,
      file: await adapters.files.createMultipartPart(file),
    };
    return postImport(apiClient, entity, form, onUploadProgress);
  };

/** Downloads an export and opens the share sheet. `baseName` starts the file's name. */
export const shareExport =
  ({dataset, from, to, format, language, baseName}) =>
  async (_dispatch, _getState, {adapters, downloadFile}) => {
    const [nameSuffix, rangeQuery] = hasDateRange(dataset)
      ? [`_${from}_${to}`, `&from=${from}&to=${to}`]
      : ['', ''];
    const fileName = `${baseName}${nameSuffix}.${format}`;
    const uri = await downloadFile({
      fileName,
      path: `/exports/${dataset}?format=${format}&language=${language}${rangeQuery}`,
    });
    await adapters.sharing.shareFile({
      uri,
      name: fileName,
      type: EXPORT_MEDIA_TYPES[format],
    });
  };

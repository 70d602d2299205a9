// The server accepts a request body for ten minutes.
const IMPORT_TIMEOUT_MS = 600_000;

/**
 * @param {import('./schema').components['schemas']['ImportForm']} form Empty values are not sent.
 * @param {(ratio: number) => void} onUploadProgress
 * @returns {Promise<import('./schema').components['schemas']['ImportReport']>}
 */
export async function postImport(apiClient, entity, form, onUploadProgress) {
  const formData = new FormData();
  Object.entries(form)
    .filter(([, value]) => Boolean(value))
    .forEach(([name, value]) => formData.append(name, value));

  const response = await apiClient.post(`/imports/${entity}`, formData, {
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onUploadProgress(progress),
  });
  return response.data;
}

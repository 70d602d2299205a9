// A receipt of 400 KB takes about two minutes on a 2G uplink.
const UPLOAD_TIMEOUT_MS = 180_000;

/** @param {import('./schema').components['schemas']['PhotoUploadForm']} form */
export async function postPhoto(apiClient, form) {
  const formData = new FormData();
  Object.entries(form).forEach(([name, value]) => formData.append(name, value));
  await apiClient.post('/photos', formData, {timeout: UPLOAD_TIMEOUT_MS});
}

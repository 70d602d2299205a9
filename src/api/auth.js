/** @typedef {import('./schema').components['schemas']} Schemas */

/** The sign-in and company membership endpoints, over `apiClient`. */
export function createAuthApi(apiClient) {
  const postJson = async (path, body) =>
    (await apiClient.post(path, body)).data;

  return {
    /** @param {Schemas['Language']} [language] */
    requestCode: (email, language) =>
      postJson('/auth/request', {email, language}),

    /** @returns {Promise<Schemas['SignIn']>} */
    verifyCode: (email, code) => postJson('/auth/verify', {email, code}),

    /**
     * @param {Schemas['CreateCompany']} fields
     * @returns {Promise<Schemas['CreatedCompany']>}
     */
    createCompany: fields => postJson('/companies', fields),

    /** @returns {Promise<Schemas['AcceptedInvitation']>} */
    acceptInvitation: id => postJson(`/invitations/${id}/accept`),

    /** @returns {Promise<Schemas['Account']>} */
    fetchMembership: async () => (await apiClient.get('/me')).data,

    deleteSession: () => apiClient.delete('/auth/session'),
  };
}

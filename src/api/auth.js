/** The sign-in and company membership endpoints, over `apiClient`. */
export function createAuthApi(apiClient) {
  const post = async (path, body) => (await apiClient.post(path, body)).data;

  return {
    requestCode: (email, language) => post('/auth/request', {email, language}),
    verifyCode: (email, code) => post('/auth/verify', {email, code}),
    createCompany: fields => post('/companies', fields),
    acceptInvitation: id => post(`/invitations/${id}/accept`),
    fetchMembership: async () => (await apiClient.get('/me')).data,
    deleteSession: () => apiClient.delete('/auth/session'),
  };
}

/** Rejects with code `email_not_verified` until the owner's own address is verified. */
export const inviteMember = async (httpClient, { email, role }) =>
  (await httpClient.post('/members', { email, role })).data;

export const updateMemberRole = async (httpClient, memberId, role) =>
  (await httpClient.patch(`/members/${memberId}`, { role })).data;

/** Removes an active member, or revokes an invitation. */
export const deleteMember = (httpClient, memberId) => httpClient.delete(`/members/${memberId}`);

export const listActiveMembers = async (httpClient) =>
  (await httpClient.get('/members', { params: { status: 'active', limit: 1000 } })).data.items;

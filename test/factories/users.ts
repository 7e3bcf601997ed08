export function buildUser(role, values = {}) {
  return {
    id: `${role}-user`,
    email: `${role}@example.com`,
    role,
    modelId: role === 'talent' ? 'meher' : null,
    reminderLeadMin: 120,
    remindersOn: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...values,
  };
}

/** A login response with fixed tokens. */
export function buildSession(user) {
  return { user, accessToken: `access-${user.id}`, refreshToken: `refresh-${user.id}` };
}

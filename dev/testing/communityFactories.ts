export function createRider(fields = {}) {
  return {
    id: 'rider-1',
    displayName: 'Dana',
    avatarUrl: null,
    region: 'north',
    level: 'advanced',
    friendshipState: 'none',
    roles: ['rider'],
    createdAt: '2026-01-01T00:00:00Z',
    tripCount: 0,
    distanceKm: 0,
    routeCount: 0,
    ...fields,
  };
}

export function createGroup(fields = {}) {
  return {
    id: 'group-1',
    conversationId: 'conversation-1',
    name: 'Carmel riders',
    description: '',
    region: 'north',
    isPrivate: true,
    photoUrl: null,
    memberCount: 3,
    memberStatus: null,
    isAdmin: false,
    pendingCount: 0,
    adminIds: [],
    hiddenAt: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...fields,
  };
}

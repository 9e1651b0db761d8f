export const directoryRoutes = [
  { method: "GET", path: "/me", handle: ({ user }) => ({ status: 200, body: user }) },
  { method: "GET", path: "/facilities", handle: ({ state, user }) => listEntities(state.facilities, user) },
  { method: "GET", path: "/units", handle: ({ state, user }) => listEntities(state.units, user) },
];

function listEntities(entitiesById, user) {
  return { status: 200, body: user.roles.length > 0 ? [...entitiesById.values()] : [] };
}

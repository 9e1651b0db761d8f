export function getDatabaseName(userId) {
  return `user-${userId}.db`;
}

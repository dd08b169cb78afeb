import { AppError } from '@kilomile/domain';

const QUOTA_MB = 200;
const QUOTA_BYTES = QUOTA_MB * 1_000_000;

function createQuotaError() {
  return new AppError(
    'quota_exceeded',
    `Your account has reached its ${QUOTA_MB} MB limit. Delete some history to save more.`,
  );
}

function countValueBytes(values) {
  return Buffer.byteLength(JSON.stringify(values));
}

export function isStorageFull(user) {
  return user.storedBytes >= QUOTA_BYTES;
}

/** Once `user` has reached the quota, refuses `changes` that would make `records` larger. */
export function requireStorage(user, changes, records) {
  if (!isStorageFull(user)) return;

  const previousValues = changes.map(({ type, id }) => records[type][id] ?? null);
  const nextValues = changes.map((change) => change.value);
  if (countValueBytes(nextValues) <= countValueBytes(previousValues)) return;
  throw createQuotaError();
}

export function requireFreeBytes(user, byteCount) {
  if (user.storedBytes + byteCount > QUOTA_BYTES) throw createQuotaError();
}

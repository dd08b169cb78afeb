import { hashWithSecret } from '../auth/signIn.js';
import { deleteSignInCodes } from '../auth/signInCodeRepository.js';
import { deleteRateLimits, deleteUser } from './accountDataRepository.js';

export async function deleteAccount(client, { user, authSecret }) {
  const emailHash = hashWithSecret(authSecret, user.email);
  await deleteUser(client, user.id);
  await deleteSignInCodes(client, emailHash);
  await deleteRateLimits(client, [user.id, hashWithSecret(authSecret, user.id), emailHash]);
}

import { hash, verify } from '@node-rs/argon2';

/** Argon2id at the library's defaults, which are OWASP's. Keyboards differ in how they compose an accent, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** With no hash it does the same work, so that the time taken does not tell whether an email has an account. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

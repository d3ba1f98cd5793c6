import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unkeyed hash cannot be reversed by enumeration. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For codes and addresses, whose unkeyed hashes could be reversed by enumeration. */
export function computeHmac(secret: string, ...values: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest('base64url');
}

/** Constant-time comparison. Hashing gives both operands the equal length that it requires. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a token or a code. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export interface PasswordCost {
  /** In KiB. */
  memoryCost: number;
  timeCost: number;
}

/** For tests and simulations only. */
export const CHEAP_PASSWORDS: PasswordCost = { memoryCost: 8, timeCost: 1 };

/** argon2id, the library's default, at OWASP's recommended cost. */
export class Passwords {
  private readonly decoy: Promise<string>;

  constructor(private readonly cost: PasswordCost = { memoryCost: 19_456, timeCost: 2 }) {
    this.decoy = this.hash(newToken());
  }

  /** Keyboards spell one accented letter in different ways, so passwords are normalized. */
  hash(password: string): Promise<string> {
    return hash(password.normalize('NFKC'), this.cost);
  }

  /** Takes as long for an account that does not exist. */
  async matches(stored: string | null | undefined, password: string): Promise<boolean> {
    return verify(stored ?? (await this.decoy), password.normalize('NFKC'));
  }
}

import type { AuthService, Session } from '../../src/services/api/types';

export class FakeAuthService implements AuthService {
  readonly requestedEmails: string[] = [];
  readonly revokedTokens: string[] = [];
  isAccountDeleted = false;

  async requestCode(email: string): Promise<void> {
    this.requestedEmails.push(email);
  }

  async verifyCode(): Promise<Session> {
    return { token: 'test-token', userId: 'test-user' };
  }

  async signOut(token: string): Promise<void> {
    this.revokedTokens.push(token);
  }

  async deleteAccount(): Promise<void> {
    this.isAccountDeleted = true;
  }
}

import { ApiError } from '../../src/services/api/ApiError';
import type { AuthService, CodeResponse, Session } from '../../src/services/api/types';

export const TEST_EMAIL = 'ada@example.com';
export const TEST_CODE = '482913';
export const TEST_TOKEN = 'test-token';

export class FakeAuthService implements AuthService {
  readonly requestedEmails: string[] = [];
  readonly revokedTokens: string[] = [];
  isAccountDeleted = false;
  /** Every request rejects with this error. */
  error: ApiError | null = null;

  async requestCode(email: string): Promise<CodeResponse> {
    if (this.error) throw this.error;
    this.requestedEmails.push(email);
    return { expiresInSeconds: 600, resendAfterSeconds: 60 };
  }

  async verifyCode(_email: string, code: string): Promise<Session> {
    if (this.error) throw this.error;
    if (code !== TEST_CODE) {
      throw new ApiError('code_incorrect', 'That code isn’t right. Check it and try again.');
    }
    return { token: TEST_TOKEN, userId: 'test-user' };
  }

  async signOut(token: string): Promise<void> {
    if (this.error) throw this.error;
    this.revokedTokens.push(token);
  }

  async deleteAccount(): Promise<void> {
    if (this.error) throw this.error;
    this.isAccountDeleted = true;
  }
}

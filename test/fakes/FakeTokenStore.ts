import type { TokenStore } from '../../src/services/tokenStore';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async clearToken(): Promise<void> {
    this.token = null;
  }
}

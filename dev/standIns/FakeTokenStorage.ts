import type { KeyValueStorage, TokenStorage } from '../../src/shared/domain/services';
import { Faults } from './faults';
import { createMemoryStorage } from './memoryStorage';

export class FakeTokenStorage implements TokenStorage {
  readonly faults = new Faults();
  private readonly backend: KeyValueStorage;

  constructor(backend = createMemoryStorage()) {
    this.backend = backend;
  }

  async getToken(): Promise<string | null> {
    await this.faults.inject('getToken');
    const { token } = await this.backend.getMany(['token']);
    return token ?? null;
  }

  async setToken(token: string): Promise<void> {
    await this.faults.inject('setToken');
    await this.backend.setMany({ token });
  }

  async clearToken(): Promise<void> {
    await this.faults.inject('clearToken');
    await this.backend.removeMany(['token']);
  }
}

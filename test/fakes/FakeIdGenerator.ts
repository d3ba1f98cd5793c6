import type { IdGenerator } from '../../src/services/idGenerator';

// Shared by all instances, so that two simulated devices never create the same id.
let idCount = 0;

export class FakeIdGenerator implements IdGenerator {
  createId(): string {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }
}

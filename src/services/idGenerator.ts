import { randomUUID } from 'expo-crypto';

export interface IdGenerator {
  createId(): string;
}

export const uuidGenerator: IdGenerator = { createId: () => randomUUID() };

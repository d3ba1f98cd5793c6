import type { IRouter } from 'express';
import { z } from 'zod';

import type { Context } from './context';
import { users } from './database/schema';

export const healthSchema = z.object({ status: z.literal('ok') });

export function registerHealthRoute(router: IRouter, { database }: Context): void {
  router.get('/health', (_request, response) => {
    // Throws, and so responds with 500, when the database is unreadable.
    database.select({ id: users.id }).from(users).limit(1).get();
    response.json({ status: 'ok' } satisfies z.infer<typeof healthSchema>);
  });
}

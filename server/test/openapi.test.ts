import { expect, it } from 'vitest';

import committedDocument from '../openapi.json';
import { startTestServer } from './support/testServer';
import { createOpenApiDocument } from '../src/openapi/document';

// The client in support/client.ts checks the responses of every other test against the document.

it('matches the schemas', () => {
  expect(committedDocument, 'openapi.json is stale: run `npm run generate:openapi`').toEqual(
    createOpenApiDocument(),
  );
});

it('lists exactly the routes that the app registers', async () => {
  const { app } = await startTestServer();
  const registeredRoutes = app.router.stack.flatMap(({ route }) =>
    route ? `${route.stack[0]?.method} ${route.path.replace(/:(\w+)/g, '{$1}')}` : [],
  );
  const documentedRoutes = Object.entries(committedDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );
  expect(documentedRoutes.sort()).toEqual(registeredRoutes.sort());
});

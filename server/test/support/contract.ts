import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { expect } from 'vitest';

import document from '../../openapi.json';

interface ResponseObject {
  description: string;
  content?: { 'application/json': { schema: object } };
}
type PathItem = Record<string, { responses: Record<string, ResponseObject> }>;

const paths: Record<string, PathItem> = document.paths;
const ajv = new Ajv2020({ strict: false }).addSchema(document, 'openapi');
addFormats(ajv);

function findPathTemplate(url: string): string | undefined {
  return Object.keys(paths).find((template) =>
    new RegExp(`^${template.replace(/{\w+}/, '[^/]+')}(\\?|$)`).test(url),
  );
}

/** Asserts that openapi.json lists the status, the error code and the body of `response`. */
export function assertResponseMatchesContract(
  method: string,
  url: string,
  response: Response,
): void {
  const template = findPathTemplate(url) ?? '';
  const expected = paths[template]?.[method]?.responses[response.status];
  if (!expected) expect.fail(`openapi.json has no ${response.status} for ${method} ${url}`);
  if (!expected.content) return expect(response.text).toBe('');

  const operationPointer = `openapi#/paths/${encodeURI(template.replaceAll('/', '~1'))}/${method}`;
  ajv.validate(
    `${operationPointer}/responses/${response.status}/content/application~1json/schema`,
    response.body,
  );
  expect(ajv.errors).toBeNull();
  expect(response.type).toBe('application/json');
  if (!response.ok) expect(expected.description.split(', ')).toContain(response.body.error.code);
}

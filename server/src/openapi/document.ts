import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';

import {
  codeRequestSchema,
  codeResponseSchema,
  credentialsSchema,
  verifyRequestSchema,
} from '../auth/schemas';
import { ERROR_DEFINITIONS, errorResponseSchema, type ErrorCode } from '../errors';
import { healthSchema } from '../health';
import {
  eventPageSchema,
  eventQuerySchema,
  sellerSubscriptionSchema,
  subscriptionParametersSchema,
} from '../seller/schemas';
import {
  actionParametersSchema,
  idempotencyKeySchema,
  subscriptionSchema,
} from '../subscriptions/schemas';

function describeBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeResponse(description: string, schema: z.ZodType): ZodOpenApiResponseObject {
  return { description, content: { 'application/json': { schema } } };
}

/** One response per HTTP status, whose description lists the error codes with that status. */
function describeErrors(...codes: ErrorCode[]): Record<string, ZodOpenApiResponseObject> {
  const codesByStatus: Record<number, ErrorCode[]> = {};
  for (const code of [...codes, 'internal_error'] as const) {
    (codesByStatus[ERROR_DEFINITIONS[code].status] ??= []).push(code);
  }
  return Object.fromEntries(
    Object.entries(codesByStatus).map(([status, statusCodes]) => [
      status,
      describeResponse(statusCodes.join(', '), errorResponseSchema),
    ]),
  );
}

const customerSecurity = [{ customerToken: [] }];
const sellerSecurity = [{ sellerApiKey: [] }];

const paths: ZodOpenApiPathsObject = {
  '/health': {
    get: {
      operationId: 'getHealth',
      summary: 'Check that the server can read its database',
      responses: { 200: describeResponse('Healthy', healthSchema), ...describeErrors() },
    },
  },
  '/auth/request-code': {
    post: {
      operationId: 'requestCode',
      summary: 'Email a sign-in code, replacing any earlier one',
      requestBody: describeBody(codeRequestSchema),
      responses: {
        200: describeResponse('The SMTP server accepted the message', codeResponseSchema),
        ...describeErrors(
          'invalid_request',
          'payload_too_large',
          'rate_limited',
          'code_locked',
          'mail_unavailable',
        ),
      },
    },
  },
  '/auth/verify': {
    post: {
      operationId: 'verifyCode',
      summary: 'Exchange a sign-in code for a token',
      requestBody: describeBody(verifyRequestSchema),
      responses: {
        200: describeResponse('Signed in', credentialsSchema),
        ...describeErrors(
          'invalid_request',
          'code_incorrect',
          'code_expired',
          'payload_too_large',
          'code_locked',
          'rate_limited',
        ),
      },
    },
  },
  '/auth/signout': {
    post: {
      operationId: 'signOut',
      summary: 'Revoke the token',
      security: customerSecurity,
      responses: { 204: { description: 'Signed out' }, ...describeErrors('unauthorized') },
    },
  },
  '/account': {
    delete: {
      operationId: 'deleteAccount',
      summary: 'Delete the account and revoke its tokens, without cancelling deliveries',
      security: customerSecurity,
      responses: { 204: { description: 'Deleted' }, ...describeErrors('unauthorized') },
    },
  },
  '/subscription': {
    get: {
      operationId: 'getSubscription',
      summary: "Read the customer's subscription",
      security: customerSecurity,
      responses: {
        200: describeResponse('The subscription', subscriptionSchema),
        ...describeErrors('unauthorized', 'subscription_not_found'),
      },
    },
  },
  '/subscription/{action}': {
    post: {
      operationId: 'applySubscriptionAction',
      summary: 'Skip, pause, resume, reorder or cancel',
      security: customerSecurity,
      requestParams: {
        path: actionParametersSchema,
        header: z.object({ 'Idempotency-Key': idempotencyKeySchema }),
      },
      responses: {
        200: describeResponse('The resulting subscription', subscriptionSchema),
        ...describeErrors(
          'invalid_request',
          'unauthorized',
          'subscription_not_found',
          'action_not_allowed',
          'reorder_too_soon',
          'idempotency_key_reused',
        ),
      },
    },
  },
  '/seller/subscriptions/{subscriptionId}': {
    put: {
      operationId: 'putSubscription',
      summary: 'Create or replace a subscription',
      security: sellerSecurity,
      requestParams: { path: subscriptionParametersSchema },
      requestBody: describeBody(sellerSubscriptionSchema),
      responses: {
        200: describeResponse('The stored subscription', subscriptionSchema),
        ...describeErrors(
          'invalid_request',
          'unauthorized',
          'subscription_conflict',
          'payload_too_large',
        ),
      },
    },
    delete: {
      operationId: 'deleteSubscription',
      summary: 'Erase a subscription, with its address and events',
      security: sellerSecurity,
      requestParams: { path: subscriptionParametersSchema },
      responses: {
        204: { description: 'Deleted, or not stored' },
        ...describeErrors('invalid_request', 'unauthorized'),
      },
    },
  },
  '/seller/events': {
    get: {
      operationId: 'listEvents',
      summary: "List customers' actions, oldest first",
      security: sellerSecurity,
      requestParams: { query: eventQuerySchema },
      responses: {
        200: describeResponse('One page of events', eventPageSchema),
        ...describeErrors('invalid_request', 'unauthorized'),
      },
    },
  },
};

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Tawny API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: {
        customerToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/verify.' },
        sellerApiKey: { type: 'http', scheme: 'bearer', description: 'SELLER_API_KEY.' },
      },
    },
  });
}

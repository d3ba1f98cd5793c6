import { z } from 'zod';

import { emailSchema } from '../http/input';

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeResponseSchema = z
  .object({
    expiresInSeconds: z.int().positive().describe('Lifetime of the code.'),
    resendAfterSeconds: z.int().nonnegative().describe('Delay before this address may ask again.'),
  })
  .meta({ id: 'CodeResponse' });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string('Enter the six-digit code from your email.')
      .normalize('NFKC')
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/)
      .describe('Six digits. Whitespace and hyphens are removed before validation.'),
  })
  .meta({ id: 'VerifyRequest' });

export const credentialsSchema = z
  .object({ token: z.string().describe('Bearer token, valid for 90 days.'), userId: z.uuid() })
  .meta({ id: 'Credentials' });

export type CodeResponse = z.infer<typeof codeResponseSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;

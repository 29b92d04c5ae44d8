import type { z } from 'zod';
import type { BoreLog } from './boreLog';

/** Field path ("stations.3.depth_ft") → message. */
export type FieldErrors = Record<string, string>;

/** A rule said no. The same object serves as an API error and as a form's error. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
    readonly record?: BoreLog,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `${what} not found`);
}

export function notAllowed(message: string): Refusal {
  return new Refusal(422, 'not_allowed', message);
}

export function conflict(record: BoreLog): Refusal {
  return new Refusal(409, 'conflict', 'This log was changed somewhere else', undefined, record);
}

export function invalidInput(fields: FieldErrors): Refusal {
  const [first = 'Invalid input', ...others] = Object.values(fields);
  return new Refusal(422, 'invalid', others.length > 0 ? `${first} (and ${others.length} more)` : first, fields);
}

const MOST_FIELDS_REPORTED = 50;

export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues.slice(0, MOST_FIELDS_REPORTED)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return fields;
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalidInput(fieldErrorsOf(result.error));
  }
  return result.data;
}

// Every refusal is a Problem, and leaves as application/problem+json.
import { STATUS_CODES } from 'node:http';

export class Problem extends Error {
  /** `errors` is `[{ field, code }]`; the first one's field is the problem's. */
  constructor(status, code, title, { errors, cause } = {}) {
    super(title, { cause });
    Object.assign(this, { status, code, errors });
  }

  toJSON() {
    const { status, code, message: title, errors } = this;
    return { status, code, title, field: errors?.[0]?.field, errors };
  }
}

export const fieldProblem = (status, code, field, title) =>
  new Problem(status, code, title, { errors: [{ field, code }] });

const describeFault = ({ field, code }) => `${field}: ${code.replaceAll('_', ' ')}`;

/** A 422 for `[{ field, code }]`, as the rules return them. */
export const invalid = (errors, title = errors.map(describeFault).join('; ')) =>
  new Problem(422, errors[0].code, title, { errors });

export function assertValid(errors) {
  if (errors.length > 0) throw invalid(errors);
}

export const notFound = () => new Problem(404, 'not_found', 'Not found');
export const unauthorized = () => new Problem(401, 'unauthorized', 'The token is missing, wrong or expired');
export const busy = (cause) => new Problem(503, 'busy', 'Service unavailable, try again', { cause });

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE_TEXT = ['22021', '22P05'];
const CLIENT_FAULT_CODES = { 404: 'not_found', 429: 'rate_limited' };

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (UNSTORABLE_TEXT.includes(error.code) || error.routine?.startsWith('json_')) {
    return new Problem(422, 'invalid_characters', 'The text holds characters that cannot be stored');
  }
  const { statusCode } = error;
  if (statusCode >= 400 && statusCode < 500) {
    const code = CLIENT_FAULT_CODES[statusCode] ?? 'invalid';
    return new Problem(statusCode === 400 ? 422 : statusCode, code, error.message);
  }
  return new Problem(500, 'internal', STATUS_CODES[500], { cause: error });
}

export function sendProblem(error, request, reply) {
  const problem = toProblem(error);
  if (problem.status >= 500)
    request.log.error({ route: request.routeOptions.url, err: problem.cause }, problem.code);
  reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

/** A failed call. `status` is 0, and `code` is `no_reply`, when the server's answer never came. */
export class ApiError extends Error {
  constructor(status, problem = {}) {
    const code = problem.code ?? (status === 0 ? 'no_reply' : 'unexpected');
    super(`The backend answered ${status} ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = problem.field ?? null;
    this.errors = problem.errors ?? (problem.field ? [{ field: problem.field, code }] : []);
  }
}

/** A gateway answered in the backend's place. Its own status says nothing about the call, so it is not kept. */
export const gatewayError = () => new ApiError(502, { code: 'not_from_backend' });

/** The caller gave up. The call may still have taken effect. */
export const cancelledError = () => new ApiError(0, { code: 'cancelled' });

export const isCancelled = (error) => error instanceof ApiError && error.code === 'cancelled';

/** Whether the same call may work later: the server did not refuse it, it failed to answer. */
export const isTemporary = (error) =>
  error instanceof ApiError && !isCancelled(error) && (error.status === 0 || error.status >= 500);

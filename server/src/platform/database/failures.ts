interface DatabaseFailure {
  code?: string;
}

/** Drizzle wraps the driver's error; `run` does not. */
function driverFailure(error: unknown): DatabaseFailure {
  return error instanceof Error ? ((error.cause ?? error) as DatabaseFailure) : {};
}

/** A row that this one refers to was deleted meanwhile. */
export function isMissingParent(error: unknown): boolean {
  return driverFailure(error).code === '23503';
}

/** The statement was not run, because an earlier one in its transaction had failed. */
export function isAfterFailure(error: unknown): boolean {
  return driverFailure(error).code === '25P02';
}

export function isDeadlock(error: unknown): boolean {
  return driverFailure(error).code === '40P01';
}

/** The database is down or restarting, so the same call may work in a moment. */
export function isUnavailable(error: unknown): boolean {
  return /^(08|57P0|ECONN|EPIPE)/.test(driverFailure(error).code ?? '');
}

/** A problem that whoever runs the server can mend. The command prints its message alone, with no stack trace. */
export class OperatorError extends Error {}

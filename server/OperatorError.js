/** A fault that whoever runs the command can fix. The command line prints its message alone. */
export class OperatorError extends Error {}

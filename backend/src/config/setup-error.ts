/** Something the operator can fix. The command prints it as one line. */
export class SetupError extends Error {}

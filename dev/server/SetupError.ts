/** A prerequisite is missing. The message is one line that says what to do. */
export class SetupError extends Error {}

/**
 * A failure that the app can explain. `kind` is its name, the same on the server and the phone,
 * and the key of its message in the app's copy; `details` fills that message in.
 */
export class Problem extends Error {
  constructor(kind, details = {}, options = undefined) {
    super(kind, options);
    this.name = 'Problem';
    this.kind = kind;
    this.details = details;
  }
}

/** Whether `error` is a Problem, and one of `kinds` if any are given. */
export const isProblem = (error, ...kinds) =>
  error instanceof Problem && (kinds.length === 0 || kinds.includes(error.kind));

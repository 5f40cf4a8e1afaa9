/** Thrown to leave out one row or file. `reason` is a key of SKIP_REASONS, and `value` the cell at fault. */
export class Skip extends Error {
  constructor(reason, value, options) {
    super(reason, options);
    this.name = 'Skip';
    this.reason = reason;
    this.value = value;
  }
}

/** A rule that a request breaks. `kind` names the refusal in lib/refusals.js that carries it. */
export class Refusal extends Error {
  constructor(kind, reason, details) {
    super(reason);
    Object.assign(this, { kind, reason, details });
  }
}

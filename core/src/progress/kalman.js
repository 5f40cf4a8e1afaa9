/**
 * A Kalman filter and smoother (Durbin and Koopman's) for a model that changes few of its states
 * in a step. Matrix libraries multiply every zero too, which is too slow without a JIT.
 * `terms` are `[state, factor]` pairs, and stand for their weighted sum.
 */

function dot(terms, values) {
  let total = 0;
  for (let at = 0; at < terms.length; at += 1) total += terms[at][1] * values[terms[at][0]];
  return total;
}

export function createFilter({ means: initialMeans, covariance: initialCovariance }) {
  const means = [...initialMeans];
  const covariance = initialCovariance.map((row) => [...row]);
  const size = means.length;
  // Each operation leaves a function that takes the smoother one step back through it.
  const backSteps = [];

  /** What the filter expects of `terms`, and how each state varies with them. */
  function expect(terms) {
    const shared = covariance.map((row) => dot(terms, row));
    return { mean: dot(terms, means), variance: dot(terms, shared), shared };
  }

  return {
    expect,

    /** Sets `state` to the sum of `terms` and `add`, with noise of `variance`. */
    advance(state, terms, { add = 0, variance = 0 }) {
      const next = expect(terms);
      means[state] = next.mean + add;
      for (let other = 0; other < size; other += 1)
        covariance[state][other] = covariance[other][state] = next.shared[other];
      covariance[state][state] = next.variance + variance;

      backSteps.push((pull) => {
        const carried = pull[state];
        pull[state] = 0;
        for (const [source, factor] of terms) pull[source] += factor * carried;
      });
    },

    /** Takes in that `terms` were measured as `value`, with noise of `variance`. */
    observe(terms, { value, variance }) {
      const { mean, variance: own, shared } = expect(terms);
      const total = own + variance;
      for (let row = 0; row < size; row += 1) {
        const gain = shared[row] / total;
        means[row] += gain * (value - mean);
        for (let column = 0; column < size; column += 1)
          covariance[row][column] -= gain * shared[column];
      }

      backSteps.push((pull) => {
        const explained = shared.reduce((sum, each, state) => sum + each * pull[state], 0);
        for (const [state, factor] of terms)
          pull[state] += (factor * (value - mean - explained)) / total;
      });
    },

    /** Asks `smooth` for the value that `state` has at this point. */
    mark(state) {
      const [mean, row] = [means[state], [...covariance[state]]];
      backSteps.push((pull, smoothed) =>
        smoothed.push(row.reduce((sum, each, other) => sum + each * pull[other], mean)),
      );
    },

    /** The marked values in order, each in the light of every measurement, later ones too. */
    smooth() {
      const [pull, smoothed] = [means.map(() => 0), []];
      for (let at = backSteps.length - 1; at >= 0; at -= 1) backSteps[at](pull, smoothed);
      return smoothed.reverse();
    },
  };
}

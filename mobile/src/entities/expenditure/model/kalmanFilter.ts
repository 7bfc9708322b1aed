export type Vector = readonly number[];
type Matrix = readonly Vector[];

/** A normal distribution over a vector of state variables. */
export interface Gaussian {
  mean: Vector;
  covariance: Matrix;
}

/** One step of a linear system: next = `matrix` × state + `offset` + independent noise of `noiseDeviations`. */
export interface Transition {
  matrix: Matrix;
  offset: Vector;
  noiseDeviations: Vector;
}

function calculateDotProduct(first: Vector, second: Vector): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

/** Returns `vector` + `factor` × `addend`. */
function addVector(vector: Vector, addend: Vector, factor = 1): Vector {
  return vector.map((value, index) => value + factor * (addend[index] ?? 0));
}

/** Adds independent noise with the standard deviations `deviations`. */
export function addNoise({ mean, covariance }: Gaussian, deviations: Vector): Gaussian {
  return {
    mean,
    covariance: covariance.map((row, rowIndex) =>
      row.map((value, columnIndex) => (rowIndex === columnIndex ? value + (deviations[rowIndex] ?? 0) ** 2 : value)),
    ),
  };
}

export function createGaussian(mean: Vector, deviations: Vector): Gaussian {
  return addNoise({ mean, covariance: mean.map(() => mean.map(() => 0)) }, deviations);
}

export function applyTransition({ mean, covariance }: Gaussian, transition: Transition): Gaussian {
  const transform = (vector: Vector): Vector => transition.matrix.map(row => calculateDotProduct(row, vector));
  // matrix × covariance × matrixᵀ. The covariance is symmetric, so its rows serve as its columns.
  const nextCovariance = transition.matrix.map(row =>
    transform(covariance.map(column => calculateDotProduct(row, column))),
  );
  const nextMean = addVector(transform(mean), transition.offset);
  return addNoise({ mean: nextMean, covariance: nextCovariance }, transition.noiseDeviations);
}

/** Returns the distribution of the scalar `coefficients` · state. */
export function projectState({ mean, covariance }: Gaussian, coefficients: Vector): { mean: number; variance: number } {
  const crossCovariance = covariance.map(row => calculateDotProduct(row, coefficients));
  return {
    mean: calculateDotProduct(mean, coefficients),
    variance: calculateDotProduct(crossCovariance, coefficients),
  };
}

/** Conditions `state` on `value`, a measurement of `coefficients` · state with noise of `noiseVariance`. */
export function applyMeasurement(
  state: Gaussian,
  coefficients: Vector,
  value: number,
  noiseVariance: number,
): Gaussian {
  const predicted = projectState(state, coefficients);
  const residualVariance = predicted.variance + noiseVariance;
  const crossCovariance = state.covariance.map(row => calculateDotProduct(row, coefficients));
  return {
    mean: addVector(state.mean, crossCovariance, (value - predicted.mean) / residualVariance),
    covariance: state.covariance.map(row =>
      addVector(row, crossCovariance, -calculateDotProduct(row, coefficients) / residualVariance),
    ),
  };
}

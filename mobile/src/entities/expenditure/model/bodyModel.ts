import { KCAL_PER_BODY_KG } from "@/entities/targets";

import {
  addNoise,
  applyMeasurement,
  applyTransition,
  createGaussian,
  type Gaussian,
  projectState,
  type Transition,
  type Vector,
} from "./kalmanFilter";

/**
 * What is known about a body on one morning. `state` is a distribution over four variables:
 *
 * 0. Tissue in kg, which changes by the day's energy balance.
 * 1. Expenditure in kcal a day, which follows tissue and otherwise drifts slowly.
 * 2. Day-to-day water in kg, which is random and fades within days.
 * 3. Diet water in kg: glycogen and gut content, which settle at a level set by the energy balance.
 */
export interface BodyEstimate {
  state: Gaussian;
  consecutiveOutlierCount: number;
}

/** The calories eaten on one day, with their standard deviation. */
export interface Intake {
  kcal: number;
  deviationKcal: number;
}

const SCALE_WEIGHT: Vector = [1, 0, 1, 1];
export const EXPENDITURE: Vector = [0, 1, 0, 0];

const EXPENDITURE_KCAL_PER_TISSUE_KG = 22;
const EXPENDITURE_DRIFT_KCAL = 12;
const WATER_DEVIATION_KG = 0.5;
/** The share of each kind of water that remains after one day. */
const WATER_RETENTION = 0.6;
const DIET_WATER_RETENTION = 0.75;
/** A deficit of 500 to 1,000 kcal a day releases about 1 kg of water in its first two weeks. */
const DIET_WATER_KG_PER_KCAL = 1 / 750;
const DIET_WATER_DEVIATION_KG = 0.5;
const SCALE_DEVIATION_KG = 0.25;
/** Large enough that a weight gain between two logged periods has a negligible effect on expenditure. */
const UNKNOWN_BALANCE_DEVIATION_KCAL = 2500;
const OUTLIER_Z_SCORE = 3;
/** This many consecutive outliers are treated as a level shift, such as from a new scale. */
const LEVEL_CHANGE_OUTLIER_COUNT = 3;

/** Both parameters are means of weak priors, so the measurements dominate the estimate. */
export function createBodyEstimate(weightKg: number, expenditureKcal: number): BodyEstimate {
  const deviations = [weightKg / 50, expenditureKcal / 2, WATER_DEVIATION_KG, DIET_WATER_DEVIATION_KG];
  return { state: createGaussian([weightKg, expenditureKcal, 0, 0], deviations), consecutiveOutlierCount: 0 };
}

/** The day's energy balance is intake minus expenditure, or 0 with a wide deviation when `intake` is null. */
function createDayTransition(intake: Intake | null): Transition {
  // The change in each variable for 1 kcal of energy balance.
  const tissueGain = intake ? 1 / KCAL_PER_BODY_KG : 0;
  const expenditureGain = tissueGain * EXPENDITURE_KCAL_PER_TISSUE_KG;
  const dietWaterGain = intake ? (1 - DIET_WATER_RETENTION) * DIET_WATER_KG_PER_KCAL : 0;
  return {
    matrix: [
      [1, -tissueGain, 0, 0],
      [0, 1 - expenditureGain, 0, 0],
      [0, 0, WATER_RETENTION, 0],
      [0, -dietWaterGain, 0, DIET_WATER_RETENTION],
    ],
    offset: [tissueGain, expenditureGain, 0, dietWaterGain].map(gain => gain * (intake?.kcal ?? 0)),
    noiseDeviations: [
      (intake?.deviationKcal ?? UNKNOWN_BALANCE_DEVIATION_KCAL) / KCAL_PER_BODY_KG,
      EXPENDITURE_DRIFT_KCAL,
      WATER_DEVIATION_KG * Math.sqrt(1 - WATER_RETENTION ** 2),
      0,
    ],
  };
}

/** Returns the estimate for the next morning. `intake` is null when the day's intake is unknown. */
export function advanceDay(body: BodyEstimate, intake: Intake | null): BodyEstimate {
  return { ...body, state: applyTransition(body.state, createDayTransition(intake)) };
}

export function applyWeighIn({ state, consecutiveOutlierCount }: BodyEstimate, weightKg: number): BodyEstimate {
  const scaleVariance = SCALE_DEVIATION_KG ** 2;
  const predicted = projectState(state, SCALE_WEIGHT);
  const residualKg = weightKg - predicted.mean;
  const isOutlier = Math.abs(residualKg) > OUTLIER_Z_SCORE * Math.sqrt(predicted.variance + scaleVariance);

  if (isOutlier && consecutiveOutlierCount + 1 < LEVEL_CHANGE_OUTLIER_COUNT) {
    // With its own residual as its deviation, an outlier's effect falls as its distance grows.
    const nextState = applyMeasurement(state, SCALE_WEIGHT, weightKg, residualKg ** 2);
    return { state: nextState, consecutiveOutlierCount: consecutiveOutlierCount + 1 };
  }
  const priorState = isOutlier ? addNoise(state, [10 * residualKg, 0, 0, 0]) : state;
  return { state: applyMeasurement(priorState, SCALE_WEIGHT, weightKg, scaleVariance), consecutiveOutlierCount: 0 };
}

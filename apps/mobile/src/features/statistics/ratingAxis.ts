const TICK_STEPS = [5, 10, 20, 40, 50, 100, 200, 500];
const LARGEST_TICK_STEP = 1_000;
const MAX_STEPS_IN_RANGE = 3;

type RatingAxis = { min: number; max: number; ticks: number[] };

/** Returns a range with round ends that contains all `ratings`, and two to five evenly spaced ticks on it. */
export function calculateRatingAxis(ratings: number[]): RatingAxis {
  const lowestRating = Math.min(...ratings);
  const highestRating = Math.max(...ratings);
  const step =
    TICK_STEPS.find((size) => highestRating - lowestRating <= size * MAX_STEPS_IN_RANGE) ?? LARGEST_TICK_STEP;
  const min = Math.floor(lowestRating / step) * step;
  const max = Math.max(Math.ceil(highestRating / step) * step, min + step);

  const ticks: number[] = [];
  for (let tick = min; tick <= max; tick += step) ticks.push(tick);
  return { min, max, ticks };
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function getSum(values: number[]): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

/** Returns the lower of the two middle values for an even count, so the result is a member. */
export function getMedian(values: number[]): number {
  return values.slice().sort((first, second) => first - second)[(values.length - 1) >> 1];
}

export function getStandardDeviation(values: number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) * (value - mean))));
}

/** Near either end the window keeps its full length and stops moving, so it stays unbiased. */
export function getMovingMean(values: number[], windowLength: number): number[] {
  const length = Math.min(windowLength, values.length);
  let start = 0;
  let sum = getSum(values.slice(0, length));
  return values.map((_, index) => {
    if (index - start > length / 2 && start + length < values.length) {
      sum += values[start + length] - values[start];
      start++;
    }
    return sum / length;
  });
}

/** Runs a generator to its end, and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

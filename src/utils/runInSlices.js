const SLICE_MS = 24;

/**
 * Runs a generator to its end and resolves to its result. It gives the thread back after each
 * slice, so that touches and renders go on. `onPause` may throw to abandon the work.
 */
export async function runInSlices(steps, onPause) {
  for (;;) {
    const deadline = Date.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    } while (Date.now() < deadline);
    await new Promise((resolve) => setTimeout(resolve, 0));
    onPause();
  }
}

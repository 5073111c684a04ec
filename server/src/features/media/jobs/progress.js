import { updateAsset } from '../asset-queries.js';
import { PURPOSES } from './purposes.js';

// Before this share, the encoders' start-up time would dominate the estimate.
const MIN_ESTIMATED_FRACTION = 0.02;

/** `tasks` are in the plan's order. The audio counts only when there is no video. */
export function calculateProgress(plan, { tasks, elapsedMs }) {
  const partCount = Math.max(1, plan.parts.length);
  const partTasks = tasks.slice(0, partCount);
  const encodedFrameCount = partTasks.reduce((total, task) => total + task.encodedFrameCount, 0);
  const fraction = Math.min(1, encodedFrameCount / plan.frameCount);
  const remainingMs = (elapsedMs * (1 - fraction)) / fraction;
  return {
    fraction: Number(fraction.toFixed(3)),
    completedPartCount: partTasks.filter((task) => task.isComplete).length,
    partCount,
    remainingSec: fraction < MIN_ESTIMATED_FRACTION ? null : Math.ceil(remainingMs / 1000),
  };
}

export async function storeProgress(transaction, { assetId, purpose, plan }, state) {
  if (PURPOSES[purpose].showsProgress) {
    await updateAsset(transaction, assetId, { progress: calculateProgress(plan, state) });
  }
}

import { PARALLEL_PART_COUNT } from '../pipeline/render.js';
import { QUEUE_NAMES } from '../queue-names.js';
import { removeExpiredMedia, removeFiles } from './cleanup.js';
import { finishRender } from './finish-render.js';
import { planRender } from './plan-render.js';
import { createRenderJob, failRender } from './render-job.js';
import { runTask } from './run-task.js';

// Heartbeats detect a dead worker within seconds, so the expiry only has to outlast any encode.
const RENDER_QUEUE_OPTIONS = { expireInSeconds: 12 * 60 * 60, deadLetter: QUEUE_NAMES.failRender };
const SLOW_POLLING = { notifyPollingIntervalSeconds: 10 };

function defineRenderJob(name, runStep, localConcurrency) {
  return {
    name,
    run: createRenderJob(runStep),
    queueOptions: RENDER_QUEUE_OPTIONS,
    workOptions: { localConcurrency },
  };
}

// The dead-letter queue comes first, because the render queues refer to it.
export const jobs = [
  { name: QUEUE_NAMES.failRender, run: failRender, workOptions: SLOW_POLLING },
  defineRenderJob(QUEUE_NAMES.planRender, planRender, 2),
  defineRenderJob(QUEUE_NAMES.runRenderTask, runTask, PARALLEL_PART_COUNT + 1),
  defineRenderJob(QUEUE_NAMES.finishRender, finishRender, 2),
  { name: QUEUE_NAMES.removeFiles, run: removeFiles, workOptions: SLOW_POLLING },
  {
    name: QUEUE_NAMES.removeExpiredMedia,
    run: removeExpiredMedia,
    cron: '23 * * * *',
    workOptions: SLOW_POLLING,
  },
];

import { runRenderTask } from '../pipeline/render.js';
import { QUEUE_NAMES } from '../queue-names.js';
import { markRenderStarted, selectTasks, updateTask } from '../render-queries.js';
import { loadOriginal } from './inspection.js';
import { storeProgress } from './progress.js';
import { getSourceAssetId } from './render-job.js';

const PROGRESS_INTERVAL_MS = 2000;

/** Stores the task's state. Returns false when the render has ended or the task is already done. */
function reportTask(context, render, { taskIndex, ...jobData }, state) {
  const { clock, database, jobQueue } = context;
  return database.runInTeamTransaction(render.teamId, async (transaction) => {
    if (!(await updateTask(transaction, render.id, { taskIndex, ...state }))) {
      return false;
    }
    const { startedAt } = await markRenderStarted(transaction, render.id, new Date(clock.now()));
    const tasks = await selectTasks(transaction, render.id);
    const elapsedMs = clock.now() - Date.parse(startedAt);
    await storeProgress(transaction, render, { tasks, elapsedMs });
    if (tasks.every((task) => task.isComplete)) {
      await jobQueue.enqueue(transaction, QUEUE_NAMES.finishRender, jobData);
    }
    return true;
  });
}

/** Encodes one video part, or the audio. The task that completes last enqueues the join. */
export async function runTask(context, render, { jobData, signal }) {
  const { taskIndex } = jobData;
  const state = { encodedFrameCount: 0, isComplete: false };
  if (!(await reportTask(context, render, jobData, state))) {
    return;
  }
  const { files } = await loadOriginal(context, render.teamId, getSourceAssetId(render));

  const cancellation = new AbortController();
  const progressTimer = setInterval(async () => {
    try {
      if (!(await reportTask(context, render, jobData, state))) {
        cancellation.abort();
      }
    } catch (error) {
      if (error.code === 'team_deleted') {
        cancellation.abort();
      } else {
        context.logger.warn({ err: error, renderId: render.id }, 'storing progress failed');
      }
    }
  }, PROGRESS_INTERVAL_MS);
  try {
    await runRenderTask(context.ffmpeg, { ...render, files }, taskIndex, {
      signal: AbortSignal.any([signal, cancellation.signal]),
      onProgress: (frameCount) => (state.encodedFrameCount = frameCount),
    });
  } finally {
    clearInterval(progressTimer);
  }
  await reportTask(context, render, jobData, { ...state, isComplete: true });
}

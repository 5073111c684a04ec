import { writeFile } from 'node:fs/promises';
import { createRenderPlan } from '../pipeline/render-plan.js';
import { countTasks, prepareRender } from '../pipeline/render.js';
import { QUEUE_NAMES } from '../queue-names.js';
import { insertTasks, updateRenderPlan } from '../render-queries.js';
import { inspectOriginal } from './inspection.js';
import { storeProgress } from './progress.js';
import { PURPOSES } from './purposes.js';
import { getSourceAssetId } from './render-job.js';
import { WORKSPACE_FILES } from './workspace.js';

/** Later parts rank lower, so that a short video does not wait for all parts of a full race. */
function getTaskPriority({ purpose, parts }, taskIndex) {
  const isAudio = taskIndex === parts.length;
  return PURPOSES[purpose].priority - (isAudio ? 0 : taskIndex);
}

async function enqueueTasks({ jobQueue }, transaction, render, jobData) {
  const { plan } = render;
  const taskCount = plan ? countTasks(plan) : 0;
  if (taskCount === 0) {
    await jobQueue.enqueue(transaction, QUEUE_NAMES.finishRender, jobData);
    return;
  }
  await insertTasks(transaction, render.id, taskCount);
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex += 1) {
    const options = { priority: getTaskPriority(plan, taskIndex) };
    const taskData = { ...jobData, taskIndex };
    await jobQueue.enqueue(transaction, QUEUE_NAMES.runRenderTask, taskData, options);
  }
  await storeProgress(transaction, render, { tasks: [], elapsedMs: 0 });
}

/** Decides what to encode, and enqueues one job for each task. A picture has no plan or tasks. */
export async function planRender(context, render, { jobData, signal }) {
  if (render.recipe) {
    return;
  }
  const { teamId, purpose, workspace } = render;
  const sourceAssetId = getSourceAssetId(render);
  const { source, files } = await inspectOriginal(context, teamId, sourceAssetId, { signal });
  const { logo, ...recipe } = await PURPOSES[purpose].createRecipe(context, render, source);
  const probes = files.map((file) => file.probe);
  const plan = probes[0].kind === 'image' ? null : createRenderPlan({ probes, source }, recipe);

  if (logo) {
    await workspace.writeAtomically(WORKSPACE_FILES.logo, (path) => writeFile(path, logo));
  }
  if (plan) {
    await prepareRender({ plan, workspace }, { ...recipe, logo });
  }
  await context.database.runInTeamTransaction(teamId, async (transaction) => {
    if (await updateRenderPlan(transaction, render.id, { recipe, plan })) {
      await enqueueTasks(context, transaction, { ...render, plan }, jobData);
    }
  });
}

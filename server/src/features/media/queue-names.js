export const QUEUE_NAMES = {
  planRender: 'plan-media-render',
  runRenderTask: 'run-media-render-task',
  finishRender: 'finish-media-render',
  failRender: 'fail-media-render',
  removeFiles: 'remove-media-files',
  removeExpiredMedia: 'remove-expired-media',
};

import { PgBoss } from 'pg-boss';

const DEFAULT_QUEUE_OPTIONS = {
  notify: true,
  heartbeatSeconds: 10,
  retryLimit: 3,
  retryDelay: 1,
  retryBackoff: true,
  deleteAfterSeconds: 3600,
};

// A notification starts a new job at once. Polling finds the delayed and retried ones.
const DEFAULT_WORK_OPTIONS = {
  includeMetadata: true,
  burstWhenBatchFull: true,
  pollingIntervalSeconds: 1,
  notifyPollingIntervalSeconds: 1,
};

const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * A job definition is `{ name, run(context, data, job), queueOptions?, workOptions?, cron? }`, with
 * pg-boss's options. Job data holds IDs only, so that no personal field outlives its record.
 */
export async function createJobQueue({ config, logger }, definitions) {
  const isWorker = config.processRole !== 'api';
  const boss = new PgBoss({
    connectionString: config.databaseUrl,
    max: 5,
    useListenNotify: isWorker,
    schedule: isWorker,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'job queue error'));
  await boss.start();
  for (const { name, queueOptions } of definitions) {
    await boss.createQueue(name, { ...DEFAULT_QUEUE_OPTIONS, ...queueOptions });
  }

  async function runJob(definition, context, job) {
    try {
      await definition.run(context, job.data, job);
    } catch (error) {
      if (error.code !== 'team_deleted') {
        logger.error({ err: error, queue: definition.name, jobId: job.id }, 'job failed');
        throw error;
      }
    }
  }

  return {
    /** Enqueues a job that exists only if `transaction` commits. */
    enqueue(transaction, name, data, options) {
      const db = { executeSql: (text, values) => transaction.client.query(text, values) };
      return transaction.runAsSystem(() => boss.send(name, data, { ...options, db }));
    },

    /** Deletes the jobs of every queue whose data contains `data`. */
    async deleteJobs(data) {
      for (const { name } of definitions) {
        const jobIds = (await boss.findJobs(name, { data })).map((job) => job.id);
        if (jobIds.length > 0) {
          await boss.deleteJob(name, jobIds);
        }
      }
    },

    async startWorkers(context) {
      for (const definition of definitions) {
        const workOptions = { ...DEFAULT_WORK_OPTIONS, ...definition.workOptions };
        await boss.work(definition.name, workOptions, (jobs) =>
          Promise.all(jobs.map((job) => runJob(definition, context, job))),
        );
        if (definition.cron) {
          await boss.schedule(definition.name, definition.cron);
        }
      }
    },

    stop: () => boss.stop({ timeout: SHUTDOWN_TIMEOUT_MS }),
  };
}

import { PgBoss } from 'pg-boss';
import { JOBS } from './jobList.js';

const QUEUE_OPTIONS = {
  notify: true,
  retryLimit: 8,
  retryDelay: 2,
  retryBackoff: true,
  // A job whose process was killed is retried after this time.
  expireInSeconds: 120,
  deleteAfterSeconds: 3600,
};
const WORKER_OPTIONS = {
  batchSize: 24,
  burstWhenBatchFull: true,
  perJobResults: true,
  // NOTIFY does not announce a delayed or retried job that has become due.
  notifyPollingIntervalSeconds: 2,
};

export async function startJobQueue(databaseUrl, logger) {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 3, useListenNotify: true });
  jobQueue.on('error', (error) => logger.warn({ err: error }, 'Job queue error'));
  await jobQueue.start();
  for (const job of JOBS) {
    await jobQueue.createQueue(job.name, { ...QUEUE_OPTIONS, ...job.queueOptions });
  }
  return jobQueue;
}

async function runJob(context, job, { id, data }) {
  try {
    await job.handle(context, data);
    return { id, status: 'completed' };
  } catch (error) {
    context.logger.error({ err: error, job: job.name }, 'Job failed');
    return { id, status: 'failed' };
  }
}

export async function startJobWorkers(context) {
  for (const job of JOBS) {
    await context.jobQueue.work(job.name, WORKER_OPTIONS, (batch) =>
      Promise.all(batch.map((queuedJob) => runJob(context, job, queuedJob))),
    );
    if (job.cron) {
      await context.jobQueue.schedule(job.name, job.cron);
    }
  }
}

/** Inserts the job through `db`, so that it commits or rolls back with the write that caused it. */
export async function enqueueJob({ jobQueue, db }, jobName, data, sendOptions) {
  await jobQueue.send(jobName, data, {
    ...sendOptions,
    db: { executeSql: (text, values) => db.client.query(text, values) },
  });
}

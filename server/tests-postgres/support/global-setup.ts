import { startCluster } from './cluster';

/** With TEST_DATABASE_URL set, the ordinary server tests run on PostgreSQL too. */
export async function setup(): Promise<() => Promise<void>> {
  const cluster = await startCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}

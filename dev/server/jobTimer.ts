import { DEFINITIONS } from '../../functions/src/features';
import { type BackendAddress, runJob } from '../backendAddress';

const JOB_INTERVAL_MS = 60_000;

/** Runs every scheduled job each minute, whatever its real schedule. Returns a stop function. */
export function startJobTimer(address: BackendAddress): () => void {
  const jobNames = Object.keys(DEFINITIONS).filter((name) => DEFINITIONS[name]?.kind === 'job');
  const timer = setInterval(async () => {
    for (const jobName of jobNames) await runJob(address, jobName, new Date()).catch(console.error);
  }, JOB_INTERVAL_MS);
  return () => clearInterval(timer);
}

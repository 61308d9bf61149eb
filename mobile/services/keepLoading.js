import { RETRY_MS } from '../config/retry';

/** Calls `load` again and again until it works, as for code that a browser fetches late. Returns a way to stop. */
export function keepLoading(load, { onLoad, onFailure }) {
  let isStopped = false;
  let retry;
  function fail() {
    if (isStopped) return;
    onFailure?.();
    retry = setTimeout(attempt, RETRY_MS);
  }
  function attempt() {
    load().then((loaded) => isStopped || onLoad(loaded), fail);
  }
  attempt();
  return () => {
    isStopped = true;
    clearTimeout(retry);
  };
}

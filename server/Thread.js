import { parentPort, Worker } from 'node:worker_threads';
import { Refusal } from '../rules/refusals/index.js';

// An error that is posted as it is loses its class and its code.
const toMessage = (error) =>
  error instanceof Refusal
    ? { refusal: [error.key, error.details] }
    : { name: error.name, code: error.code, message: error.message, stack: error.stack };

const toError = ({ refusal, ...fields }) =>
  refusal ? new Refusal(...refusal) : Object.assign(new Error(), fields);

/** A thread for work that would hold up the map. Its script calls `serveTasks`. */
export class Thread {
  #worker;
  #waiting = new Map();
  #lastId = 0;
  #failure = null;

  constructor(script, options) {
    this.#worker = new Worker(script, options);
    this.#worker.on('message', ({ id, result, failure }) => {
      const { resolve, reject } = this.#waiting.get(id);
      this.#waiting.delete(id);
      if (failure) reject(toError(failure));
      else resolve(result);
    });
    this.#worker.on('error', (error) => {
      this.#failure = error;
      for (const { reject } of this.#waiting.values()) reject(error);
    });
  }

  get hasCrashed() {
    return this.#failure != null;
  }

  ask(task, input) {
    if (this.#failure) return Promise.reject(this.#failure);
    const id = (this.#lastId += 1);
    this.#worker.postMessage({ id, task, input });
    return new Promise((resolve, reject) => this.#waiting.set(id, { resolve, reject }));
  }

  /** Ends the thread, after its `close` task. */
  async stop() {
    await this.ask('close').catch(() => {});
    await this.#worker.terminate();
  }
}

/** In a thread's script: answers each `ask(name, input)` with `tasks[name](input)`, begun in the order asked. */
export function serveTasks(tasks) {
  parentPort.on('message', async ({ id, task, input }) => {
    try {
      parentPort.postMessage({ id, result: await tasks[task](input) });
    } catch (error) {
      parentPort.postMessage({ id, failure: toMessage(error) });
    }
  });
}

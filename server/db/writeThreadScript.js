import { serveTasks } from '../Thread.js';
import { openDatabase } from './database.js';

let db;
// Each `import()` resolves its address again, which takes as long as a claim.
const modules = {};

serveTasks({
  async open(url) {
    db = await openDatabase(url, { mustExist: true });
  },
  async write({ moduleUrl, name, args, now }) {
    const { [name]: write } = await (modules[moduleUrl] ??= import(moduleUrl));
    return write.here({ db, clock: { now: () => now } }, ...args);
  },
  close: () => db?.close(),
});

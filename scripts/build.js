import { ensureBuilt } from './support/install.js';

ensureBuilt();

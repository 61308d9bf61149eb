#!/usr/bin/env node
import { readdir } from 'node:fs/promises';
import { Command } from 'commander';
import { OperatorError } from './OperatorError.js';

const COMMANDS = new URL('commands/', import.meta.url);

const program = new Command('cafe-deals').description(
  "Independent cafés' deals on a map. DATABASE_URL names the database for every command.",
);

const files = (await readdir(COMMANDS)).filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'));
for (const file of files.sort()) {
  const { default: addCommand } = await import(new URL(file, COMMANDS));
  addCommand(program);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(`error: ${error.message}`);
}

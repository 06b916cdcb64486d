#!/usr/bin/env node
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { backup, restore } from './commands/backups';
import { addOrg, resetLink } from './commands/links';
import { serve } from './commands/serve';
import { readConfig } from './config';

const USAGE = `Usage: yardline COMMAND

  serve               Serve the API at / and the web app at /app/
  serve --demo        The same with sample data, of which nothing is kept
  add-org --name NAME --email EMAIL [--timezone ZONE] [--currency CODE]
                      Add an organisation and print its admin's link
  reset-link EMAIL    Print a link to set a new password
  backup FILE         Write the database and the photos to one file
  restore FILE        Read such a file into an empty store of either engine

On the embedded database, the server must be stopped for all but serve.
Settings: HOST, PORT, PUBLIC_URL, DATA_DIR, DATABASE_URL, TRUST_PROXY, LOG_LEVEL`;

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      demo: { type: 'boolean' },
      name: { type: 'string' },
      email: { type: 'string' },
      timezone: { type: 'string' },
      currency: { type: 'string' },
    },
  });
  const [command, argument] = positionals;
  if (values.help) return console.log(USAGE);
  if (values.demo && command !== 'serve') throw new Error('--demo goes with serve only');
  const config = readConfig(process.env);
  switch (command) {
    case 'serve':
      return serve(config, values.demo ?? false);
    case 'add-org':
      return addOrg(config, values);
    case 'reset-link':
      return resetLink(config, argument);
    case 'backup':
      return backup(config, argument);
    case 'restore':
      return restore(config, argument);
    default:
      throw new Error(command ? `Unknown command "${command}"\n\n${USAGE}` : USAGE);
  }
}

run().catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message || error);
  process.exitCode = 1;
});

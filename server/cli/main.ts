#!/usr/bin/env node
// First, since it speeds up only the schemas that are built after it.
import 'zod/compile';
import { join } from 'node:path';
import { program } from 'commander';
import { description, version } from '../../package.json';
import { backUp } from './backup/backUp';
import { restore } from './backup/restore';
import { failWith, reportFailure } from './CommandError';
import { inviteByEmail } from './inviteByEmail';
import { serve } from './serve';
import { publicUrlOption, serveOptions, storageOptions, withOptions } from './settings';

program.name('bore-log-field').description(description).version(version);

withOptions(program.command('serve'), serveOptions())
  .description('run the API and the browser app')
  // This file is built into dist/, beside dist/web.
  .action(settings => serve(settings, join(__dirname, 'web')));

withOptions(program.command('backup <file>'), storageOptions())
  .description('write everything, PDFs included, to one file; the server may be running')
  .option('--force', 'replace the file if it exists')
  .action(async (file, settings) => console.log(await backUp(file, settings).catch(failWith('No backup was made'))));

withOptions(program.command('restore <file>'), storageOptions())
  .description('load a backup into SQLite or PostgreSQL; stop the server first')
  .option('--force', 'replace the data that is there')
  .action(async (file, settings) => console.log(await restore(file, settings).catch(failWith('Nothing was restored'))));

withOptions(program.command('invite <email>'), [
  ...storageOptions(),
  publicUrlOption().default('http://127.0.0.1:8080'),
])
  .description("reset a user's password and print their invitation link; the server may be running")
  .action(async (email, settings) =>
    console.log(await inviteByEmail(email, settings).catch(failWith('No invitation was made'))),
  );

program.parseAsync().catch(reportFailure);

// Runs a command with the development settings.
import './load-env';

import { spawnSync } from 'node:child_process';

const [command = '', ...commandArguments] = process.argv.slice(2);
const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit' });
if (error) console.error(`Could not run ${command}: ${error.message}. See the prerequisites in README.md.`);
process.exit(status ?? 1);

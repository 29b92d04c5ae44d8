import { execSync } from 'node:child_process';

/** Tests run what is shipped. The build skips whatever is up to date. */
export default function buildFirst() {
  execSync('npm run -s build', { stdio: 'inherit' });
}

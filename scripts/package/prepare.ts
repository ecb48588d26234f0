// npm runs `prepare` both in a clone and when it installs this package from a git URL, where it
// skips `prepack`. Only the latter needs the build, and only there is npm's project another folder.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { resolve } from 'node:path';

const {
  npm_config_local_prefix: project = '.',
  INIT_CWD: userDir = '.',
  STATUTE_DIR: statuteDir,
} = process.env;

if (realpathSync(project) !== realpathSync('.')) {
  const { status } = spawnSync('npm run -s build:web', {
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      // This runs in npm's temporary clone, far from where a relative path was typed.
      STATUTE_DIR: statuteDir && resolve(userDir, statuteDir),
    },
  });
  process.exitCode = status ?? 1;
}

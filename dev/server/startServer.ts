import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

import { PORTS } from '../ports';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PYTHON_PATH = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python');
const SETUP_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

function hasServerPackages(): boolean {
  const importCheck = spawnSync(PYTHON_PATH, ['-c', 'import brushbook, gunicorn, requests'], {
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    stdio: 'inherit',
  });
  return importCheck.status === 0;
}

function startServer(): void {
  const server = spawn(
    PYTHON_PATH,
    ['-m', 'dev.server.serve', `--api-port=${PORTS.api}`, `--smtp-port=${PORTS.smtp}`],
    { cwd: REPOSITORY_ROOT, stdio: 'inherit' },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => server.kill(signal));
  }
  server.on('exit', exitCode => {
    process.exitCode = exitCode ?? 1;
  });
}

if (hasServerPackages()) {
  startServer();
} else {
  console.error(
    [
      'The server was not started: its Python packages are missing. Install them with:',
      `  ${SETUP_COMMAND}`,
      'The app runs without the server, except for sign-in, backup and restore.',
    ].join('\n'),
  );
  process.exitCode = 1;
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../src/paths.ts';

const WORKSPACES = ['admin', 'app', 'core', 'server'];
const COPIED_PATHS = [...WORKSPACES, 'content', 'package.json', 'tsconfig.base.json'];
const OMITTED_NAMES = ['android', 'ios', 'dev', 'test', 'dist', 'node_modules'];

async function copyShippedFiles(directory) {
  for (const path of COPIED_PATHS) {
    await cp(join(REPOSITORY_DIRECTORY, path), join(directory, path), {
      recursive: true,
      filter: (source) => !OMITTED_NAMES.includes(basename(source)),
    });
  }
  for (const workspace of ['.', ...WORKSPACES]) {
    const target = join(REPOSITORY_DIRECTORY, workspace, 'node_modules');
    if (existsSync(target)) await symlink(target, join(directory, workspace, 'node_modules'));
  }
}

function waitForListeningUrl({ child, exited, readOutput }) {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, url] = /Server listening at ([^"]+)"/.exec(readOutput()) ?? [];
      if (url) resolve(url);
    });
    void exited.then((code) => reject(new Error(`Exit code ${code}:\n${readOutput()}`)));
  });
}

function createHttpClient(url) {
  async function send(method, path, body, headers) {
    const response = await fetch(url + path, { method, body, headers });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }
  return {
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (path, payload, headers) =>
      send('POST', path, JSON.stringify(payload), {
        'content-type': 'application/json',
        ...headers,
      }),
  };
}

/** Runs `npm run build` in a copy of the repository that has no dev/ or test/ directory. */
export async function buildDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'droplight-production-'));
  const children = [];
  afterAll(async () => {
    for (const child of children) child.kill('SIGKILL');
    await rm(directory, { recursive: true });
  });

  const baseEnvironment = { PATH: process.env.PATH, HOME: process.env.HOME };
  await copyShippedFiles(directory);
  await promisify(execFile)('npm', ['run', 'build'], { cwd: directory, env: baseEnvironment });

  function spawnEntry(entryName, settings) {
    const child = spawn(process.execPath, [`server/dist/${entryName}.js`], {
      cwd: directory,
      env: { ...baseEnvironment, PORT: '0', ...settings },
    });
    children.push(child);
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (output += chunk));
    }
    const exited = once(child, 'close').then(([code]) => code);
    return { child, exited, readOutput: () => output };
  }

  async function startServer(settings) {
    const serverProcess = spawnEntry('main', settings);
    const url = await waitForListeningUrl(serverProcess);
    return {
      ...serverProcess,
      ...createHttpClient(url),
      url,
      /** Resolves to the exit code. */
      stop(signal = 'SIGTERM') {
        serverProcess.child.kill(signal);
        return serverProcess.exited;
      },
    };
  }

  return { directory, spawnEntry, startServer };
}

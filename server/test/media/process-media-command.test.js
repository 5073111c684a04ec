import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createLogo, createVideo, runInTemporaryDirectory } from '../../dev/media-fixtures.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/process-media.js', import.meta.url));

/** Runs the command beside `files`, and returns its result with the directory's `fileNames`. */
function runCommand(commandArguments, files, env = process.env) {
  return runInTemporaryDirectory(async (cwd) => {
    for (const [name, bytes] of Object.entries(files)) {
      await writeFile(path.join(cwd, name), bytes);
    }
    const options = { cwd, env, encoding: 'utf8' };
    const result = spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], options);
    return { ...result, fileNames: (await readdir(cwd)).sort() };
  });
}

test('the command prints one JSON object', async () => {
  const files = {
    "driver's 100%: take.mp4": await createVideo({ durationSec: 5, silences: [[0.97, 4.03]] }),
    'logo.png': await createLogo(),
  };
  const options = ['--logo', 'logo.png', '--trim-silence', '--split'];

  const { stdout } = await runCommand(["driver's 100%: take.mp4", 'out.mp4', ...options], files);

  assert.deepEqual(JSON.parse(stdout), {
    kind: 'video',
    width: 160,
    height: 90,
    durationSec: 2.2,
    partCount: 2,
    cuts: [{ startSec: 1.1, endSec: 3.9 }],
    trimOutcome: 'trimmed',
  });
});

test("a broken file exits with 1 and the user's reason, and leaves no output", async () => {
  const { status, stderr, fileNames } = await runCommand(['notes.txt', 'out.mp4'], {
    'notes.txt': 'Turn 4: brake later',
  });

  assert.deepEqual(
    { status, stderr, fileNames },
    {
      status: 1,
      stderr: 'This file is not a video, photo or recording that Outlap can read.\n',
      fileNames: ['notes.txt'],
    },
  );
});

test('a missing ffmpeg is reported in one line', async () => {
  const { stderr } = await runCommand(
    ['in.mp4', 'out.mp4'],
    { 'in.mp4': 'video' },
    { PATH: '/nonexistent' },
  );

  assert.equal(
    stderr,
    'Cannot run ffmpeg and ffprobe (ENOENT). Install ffmpeg 5.1 or later and put it on PATH.\n',
  );
});

import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect } from '@playwright/test';
import { Builder } from 'selenium-webdriver';
import { freePort } from '../../scripts/lib/free-port';

const START_MS = 60_000;

async function end(child: ChildProcess) {
  if (child.kill()) await once(child, 'exit');
}

/** Xvfb chooses a display that is free, and prints its number once it is ready. */
async function startScreen() {
  const options = ['-displayfd', '1', '-screen', '0', '1280x900x24', '-nolisten', 'tcp'];
  const xvfb = spawn('Xvfb', options, { stdio: ['ignore', 'pipe', 'ignore'] });
  for await (const number of createInterface(xvfb.stdout)) return { xvfb, display: `:${number}` };
  throw new Error('Xvfb did not start.');
}

/** Opens WebKitGTK's own browser. A driver serves one session, so each person gets their own. */
export async function startWebKit() {
  const home = await mkdtemp(path.join(tmpdir(), 'food-delivery-webkit-'));
  const port = await freePort();
  const { xvfb, display } = await startScreen();
  const service = spawn('WebKitWebDriver', [`--port=${port}`], {
    // Nothing else is inherited, so that no window opens on a developer's own desktop.
    env: { PATH: process.env.PATH, HOME: home, DISPLAY: display, LIBGL_ALWAYS_SOFTWARE: '1' },
  });
  let output = '';
  for (const stream of [service.stdout, service.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));

  // The browser cannot outlive its screen.
  async function stop() {
    await Promise.all([end(service), end(xvfb)]);
    await rm(home, { recursive: true, force: true, maxRetries: 5 });
  }

  try {
    const url = `http://127.0.0.1:${port}`;
    await expect(() => fetch(`${url}/status`)).toPass({ intervals: [50], timeout: START_MS });
    const driver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(url)
      .withCapabilities({ browserName: 'MiniBrowser' })
      .build();
    return { driver, stop, output: () => output };
  } catch (cause) {
    await stop();
    throw new Error(`WebKit did not start. It printed:\n${output}`, { cause });
  }
}

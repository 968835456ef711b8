import { writeFile } from 'node:fs/promises';
import { By, type WebDriver, type WebElement } from 'selenium-webdriver';
import { test as base, expect } from '../support/test';
import { startWebKit } from './start-webkit';

const WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 900 } };
const PATIENCE = { intervals: [100], timeout: 45_000 };

/** WebDriver has no console to read, so the page keeps its own errors from the moment it has loaded. */
const NOTE_ERRORS = `
  window.errors = [];
  addEventListener('error', ({ message }) => errors.push(message));
  addEventListener('unhandledrejection', ({ reason }) => errors.push(String(reason)));
  addEventListener('securitypolicyviolation', ({ blockedURI }) => errors.push('Blocked ' + blockedURI));
  console.error = (...parts) => errors.push(parts.join(' '));`;

/** Runs in the page. A control that has just appeared or moved lets a touch pass through it. */
function findTouchable(selector: string, name: string) {
  return [...document.querySelectorAll<HTMLElement>(selector)].find((element) => {
    if (!(element.ariaLabel ?? element.innerText).trim().startsWith(name)) return false;
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

function personAt(driver: WebDriver) {
  const find = (selector: string, name: string) =>
    driver.executeScript<WebElement | null>(findTouchable, selector, name);
  const shown = () => driver.findElement(By.css('body')).getProperty('innerText');
  async function waitFor(selector: string, name: string) {
    await expect.poll(() => find(selector, name), { ...PATIENCE, message: name }).toBeTruthy();
    return find(selector, name);
  }

  return {
    sees: (words: string) => expect.poll(shown, PATIENCE).toContain(words),
    seesHeading: (name: string) => waitFor('[role=heading]', name),
    /** As a person would, it presses again if the app ignored a press on a control that was moving. */
    press: (name: string, { toSee }: { toSee: string }) =>
      expect(async () => {
        if (!(await shown()).includes(toSee)) await (await find('[role=button]', name))?.click();
        expect(await shown(), `after pressing "${name}"`).toContain(toSee);
      }).toPass(PATIENCE),
    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values))
        await (await waitFor('input', label))?.sendKeys(value);
    },
    /** Keeps a picture for people to look at, and fails if the page has had an error or is too wide. */
    async look(name: string) {
      await writeFile(
        test.info().outputPath(`${name}.png`),
        await driver.takeScreenshot(),
        'base64',
      );
      const faults = await driver.executeScript(
        'return { errors, overflow: document.body.scrollWidth - innerWidth }',
      );
      expect(faults, name).toEqual({ errors: [], overflow: 0 });
    },
  };
}

type OpenWebKit = (
  device: keyof typeof WINDOWS,
  path: string,
) => Promise<ReturnType<typeof personAt>>;

export const test = base.extend<{ openWebKit: OpenWebKit }>({
  openWebKit: async ({ server }, use, testInfo) => {
    const opened: Awaited<ReturnType<typeof startWebKit>>[] = [];

    await use(async (device, path) => {
      const browser = await startWebKit();
      opened.push(browser);
      const { driver } = browser;
      await driver.manage().window().setRect(WINDOWS[device]);
      await driver.get(server.url + path);
      await driver.executeScript(NOTE_ERRORS);
      return personAt(driver);
    });

    for (const { stop, output } of opened) {
      await stop();
      if (testInfo.status !== testInfo.expectedStatus)
        await testInfo.attach('WebKit output', { body: output() });
    }
  },
});

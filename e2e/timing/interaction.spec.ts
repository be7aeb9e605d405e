import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const CPU_THROTTLING_RATE = 4;
const LAUNCH_COUNT = 5;
const SALE_COUNT = 15;

function getMedian(values) {
  return Math.round(values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)]);
}

/** Returns the milliseconds from a click to the end of the frame that shows its result. */
async function measureTap(control) {
  await control.page().waitForTimeout(500);
  return control.evaluate(async (element) => {
    const startMs = performance.now();
    element.click();
    await new Promise((resolve) =>
      setTimeout(() => requestAnimationFrame(() => setTimeout(resolve)))
    );
    return performance.now() - startMs;
  });
}

async function measureScenario(app, page, scenario) {
  const samples = {};
  const addSample = (name, durationMs) => (samples[name] ??= []).push(durationMs);
  await app.openPath('/', { scenario, now: new Date().toISOString() });
  // Lets the scenario reach IndexedDB before the first launch.
  await page.waitForTimeout(3000);

  for (let index = 0; index < LAUNCH_COUNT; index += 1) {
    await page.goto('/');
    const readyTime = await page.waitForFunction(
      () => document.querySelector('[aria-label="Sell"]') && performance.now()
    );
    addSample('Launch', await readyTime.jsonValue());
    addSample('Plan', await measureTap(app.getControl(/^Artist Alley 1,/)));
    for (const tab of ['Travel', 'Wrap-up', 'Showtime'])
      addSample(tab, await measureTap(app.getControl(tab)));
  }
  for (let index = 0; index < SALE_COUNT; index += 1) {
    addSample('Tile', await measureTap(app.getControl(/^Design 2,/)));
    addSample('Cash', await measureTap(app.getControl('Cash')));
  }
  return Object.fromEntries(
    Object.entries(samples).map(([name, values]) => [name, getMedian(values)])
  );
}

test('a tap costs at most twice as much with ten times the data', async ({
  app,
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

  const usual = await measureScenario(app, page, 'usual');
  const large = await measureScenario(app, page, 'large');

  console.table({ usual, large });
  expect(large.Tile / usual.Tile).toBeLessThanOrEqual(2);
  expect(large.Cash / usual.Cash).toBeLessThanOrEqual(2);
});

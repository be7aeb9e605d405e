import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('keeps the order of a dragged checklist item across a reload', async ({ app, page }) => {
  await app.openPath('/events/harbor/checklists');
  await app.pressControls(/^Booth packing/);
  const firstItem = page.getByRole('checkbox').first();
  const target = await app.getControl('Reorder Table cloth and clamps').boundingBox();

  await app.getControl('Reorder Price signs').hover();
  await page.mouse.down();
  // The press must register before the pointer moves.
  await page.waitForTimeout(500);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 25 });
  await page.mouse.up();
  await expect(firstItem).toHaveAccessibleName('Price signs');
  await page.reload();

  await expect(firstItem).toHaveAccessibleName('Price signs');
});

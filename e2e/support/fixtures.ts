import { expect, type Page, test as base } from '@playwright/test';

/** 1:15 PM on the second day of the sample event. */
const NOW = '2027-03-06T21:15:00Z';
const TRANSITION_MS = 500;
const CONTROL_ROLES = ['tab', 'radio', 'checkbox', 'switch'] as const;

/** Drives the app through the roles and labels that a user perceives. */
class AppPage {
  constructor(
    private readonly page: Page,
    private readonly projectName: string
  ) {}

  async openPath(path: string, { scenario = 'sample', simulate = '', now = NOW } = {}) {
    const appearance = this.projectName === 'light' ? 'light' : 'dark';
    await this.page.goto(`${path}?${new URLSearchParams({ scenario, simulate, appearance, now })}`);
    await this.page.getByRole('button').first().waitFor();
  }

  async openNewEvent({ scenario = 'empty' } = {}) {
    await this.openPath('/', { scenario });
    await this.pressControls('New event');
    await this.fillFields({ 'Event name': 'Maple Anime Fest' });
    await this.pickDateTime(/^Starts/, '2027-03-06');
    await this.pickDateTime(/^Ends/, '2027-03-06');
    await this.pressControls('Save event');
    await this.getControl('Plan').waitFor();
  }

  /** The last match is the one in the topmost sheet or dialog. */
  getControl(name: string | RegExp) {
    const options = { name, exact: true };
    return CONTROL_ROLES.reduce(
      (locator, role) => locator.or(this.page.getByRole(role, options)),
      this.page.getByRole('button', options)
    ).last();
  }

  async pressControls(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page
        .getByLabel(label, { exact: true })
        .and(this.page.locator('input:visible, textarea:visible'))
        .last()
        .fill(value);
    }
  }

  async pickDateTime(name: RegExp, value: string) {
    await this.pressControls(name);
    await this.fillFields({ 'System picker': value });
    await this.pressControls('Done');
    await this.page.getByLabel('System picker').waitFor({ state: 'detached' });
  }

  async chooseFile(buttonName: string, name: string, content: string | Buffer) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControls(buttonName),
    ]);
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  async downloadFile(buttonName: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressControls(buttonName),
    ]);
    return { name: download.suggestedFilename(), path: await download.path() };
  }

  async scrollToText(text: string) {
    await this.page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async captureScreen(name: string, delayMs = TRANSITION_MS) {
    await this.page.waitForTimeout(delayMs);
    await this.page.screenshot({ path: `screenshots/${this.projectName}/${name}.png` });
  }
}

/** Fails a test that logs a console error or throws in the page. */
export const test = base.extend<{ app: AppPage }>({
  app: async ({ page }, runTest, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new AppPage(page, testInfo.project.name));
    expect(errors).toEqual([]);
  },
});

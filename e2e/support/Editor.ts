import { expect, type Page } from '@playwright/test';
import { stationSchema } from '../../src/domain/logContent';
import { feetToStation } from '../../src/domain/stationing';

/** Readings every 10 ft. */
export function manyStations(count: number) {
  return Array.from({ length: count }, (_, row) =>
    stationSchema.parse({
      station: feetToStation(row * 10),
      depth_ft: 3 + (row % 7) / 2,
      offset_ft: 2,
      direction: 'N',
    }),
  );
}

/** The bore log form, as its author or a corrector sees it. */
export class Editor {
  constructor(readonly page: Page) {}

  /** From a screen that offers "New bore log". */
  static async startNew(page: Page) {
    const editor = new Editor(page);
    await editor.button('New bore log').click();
    await expect(editor.field('Station 1')).toBeVisible();
    return editor;
  }

  field(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** The values of the drawn rows, top to bottom. */
  column(name: 'Station' | 'Depth' | 'Offset' | 'Direction') {
    const cells = this.page.getByLabel(new RegExp(`^${name} \\d+$`));
    return cells.evaluateAll(inputs => inputs.map(input => (input as HTMLInputElement).value));
  }

  /** The first station, then a depth and Enter for each row. */
  async typeBore(depths: (string | number)[], firstStation = '0+00') {
    await this.field('Station 1').fill(firstStation);
    await this.page.keyboard.press('Enter');
    for (const depth of depths) {
      await this.page.keyboard.type(`${depth}\n`);
    }
  }

  async fillConduitAndFootage(drilled = '400', installed = drilled) {
    await this.field('Conduit size').fill('1.25');
    await this.field('Conduit type').selectOption('HDPE');
    await this.field('Drilled ft').fill(drilled);
    await this.field('Installed ft').fill(installed);
  }

  /** Waits until everything typed is on the device, and gives the log's id. */
  async saved() {
    await expect(this.text('Saved on this device')).toBeVisible();
    await expect(this.page).toHaveURL(/\/app\/logs\/[0-9a-f-]{36}$/);
    return this.page.url().slice(-36);
  }

  /** Two clicks in one tick. */
  async doubleTap(name: string) {
    await this.button(name).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  }
}

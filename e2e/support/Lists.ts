import { expect, type Page } from '@playwright/test';
import { Editor } from './Editor';

/** Home, the log lists and a log's detail. Covered screens stay in the page, so only what is visible counts. */
export class Lists extends Editor {
  get cards() {
    return this.page.getByTestId('log-card').filter({ visible: true });
  }

  get summary() {
    return this.page.getByTestId('log-summary').filter({ visible: true });
  }

  /** The open log's status, with any late or copy mark. */
  get status() {
    return this.summary.getByTestId('log-marks');
  }

  /** Newest first. */
  get history() {
    return this.page.getByRole('list', { name: 'History' }).getByRole('listitem');
  }

  get locks() {
    return this.page.getByRole('img', { name: 'Waiting to sync — cannot delete' });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  static async atLog(page: Page, log: { id: string }) {
    const lists = new Lists(page);
    await page.goto(`/app/logs/${log.id}`);
    await expect(lists.summary).toBeVisible();
    return lists;
  }
}

import type { Device } from './Device';
import { expect } from './fixtures';

/* What a person does on the administration and account screens. Covered screens stay in the page, hence `visible`. */

export const button = ({ page }: Device, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
export const text = ({ page }: Device, words: string | RegExp) => page.getByText(words).filter({ visible: true });
export const field = ({ page }: Device, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const sheet = ({ page }: Device) => page.getByRole('dialog');

export async function tap(device: Device, ...names: (string | RegExp)[]) {
  for (const name of names) await button(device, name).click();
}

export async function fill(device: Device, entries: Record<string, string>) {
  for (const [label, value] of Object.entries(entries)) {
    const control = field(device, label);
    if (await control.evaluate(element => element.tagName === 'SELECT')) await control.selectOption({ label: value });
    else await control.fill(value);
  }
}

export async function save(device: Device, entries: Record<string, string> = {}, label = 'Save') {
  await fill(device, entries);
  await sheet(device).getByRole('button', { name: label, exact: true }).click();
  await expect(sheet(device)).toHaveCount(0);
}

/** Taps a button, then the same word in the question that it asks. */
export async function confirm(device: Device, label: string, spoken = label) {
  await tap(device, spoken);
  await save(device, {}, label);
}

export async function expectErrorAt(device: Device, label: string, message: string | RegExp) {
  await expect(field(device, label)).toHaveAttribute('aria-invalid', 'true');
  await expect(device.page.getByRole('alert').filter({ hasText: message })).toHaveCount(1);
}

/** Reads the invitation on the screen and closes it. Returns its address under /app. */
export async function takeInvitation(device: Device) {
  const link = await device.page.getByTestId('invitation-link').innerText();
  await save(device, {}, 'Done');
  return link.slice(link.indexOf('/invite'));
}

/** From the Users console. */
export async function invite(device: Device, Name: string, email: string, Role: string) {
  await tap(device, 'Invite user');
  await fill(device, { Name, 'E-mail': email, Role });
  await tap(device, 'Invite');
}

export async function accept(device: Device, path: string, password = 'a long password') {
  await device.goto(path);
  await fill(device, { 'New password': password });
  await tap(device, 'Accept invitation');
  await expect(device.pendingCount).toBeVisible();
}

/** From a work order's console. */
export async function assign(device: Device, ...names: string[]) {
  for (const name of names) await device.page.getByRole('checkbox', { name }).click();
  await tap(device, 'Save assignments');
  await expect(button(device, 'Save assignments')).toHaveCount(0);
}

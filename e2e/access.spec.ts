import type { InvitedUser } from '../src/domain/accountWire';
import {
  accept,
  button,
  confirm,
  expectErrorAt,
  field,
  fill,
  save,
  sheet,
  takeInvitation,
  tap,
  text,
} from './support/consoleSteps';
import type { Crew } from './support/Crew';
import { expect, SETUP_CODE, test } from './support/fixtures';

const inviteNewHand = (crew: Crew) =>
  crew.admin.call<InvitedUser>('POST', '/users', { email: 'new@example.com', full_name: 'New Hand', role: 'worker' });

test('acceptance 1: an unknown account is not authorized and sees no data', async ({ crew, openDevice }) => {
  const phone = await openDevice();
  await tap(phone, 'Sign in');
  await expectErrorAt(phone, 'E-mail', 'Enter an e-mail address');
  await expectErrorAt(phone, 'Password', 'Enter your password');

  await fill(phone, { 'E-mail': 'stranger@example.com', Password: crew.worker.password });
  await phone.page.keyboard.press('Enter');
  await expect(text(phone, 'Access not authorized')).toBeVisible();
  await expect(phone.pendingCount).toHaveCount(0);
  await phone.goto(`/work-orders/${crew.order.id}`);
  await expect(button(phone, 'Sign in')).toBeVisible();
  await expect(phone.page.getByText(crew.order.number)).toHaveCount(0);
  expect(phone.network.answered.filter(request => request.includes('/sync/'))).toEqual([]);
});

test('set-up names a wrong code, survives a lost reply and works once', async ({ openDevice }) => {
  const desk = await openDevice(undefined, { size: 'desk' });
  const entries = { Name: 'First Admin', 'E-mail': 'first@example.com', 'New password': 'a long password' };
  await desk.goto('/setup?code=wrong');
  await fill(desk, { ...entries, 'New password': 'short' });
  await tap(desk, 'Create administrator');
  await expectErrorAt(desk, 'New password', 'Use 10 characters or more');
  await fill(desk, entries);
  await tap(desk, 'Create administrator');
  await expectErrorAt(desk, 'Set-up link or code', 'not the set-up code');

  await fill(desk, { 'Set-up link or code': SETUP_CODE });
  desk.network.dropReplies(/setup/);
  await tap(desk, 'Create administrator');
  await expect(text(desk, 'could not be reached')).toBeVisible();
  await desk.network.restore();
  await tap(desk, 'Create administrator');
  await expect(text(desk, 'Get ready for the first bore')).toBeVisible();

  const other = await openDevice();
  await other.goto(`/setup?code=${SETUP_CODE}`);
  await fill(other, entries);
  await tap(other, 'Create administrator');
  await expect(text(other, 'already set up')).toBeVisible();
  await tap(other, 'I already have a password');
  await other.signIn({ email: ' FIRST@example.com ', password: 'a long password' });
});

test('an invitation is accepted from a pasted message, despite a lost reply, and only once', async ({
  crew,
  openDevice,
}) => {
  const { invite_url, invite_code } = await inviteNewHand(crew);
  const phone = await openDevice();
  await tap(phone, 'I have an invitation');
  await fill(phone, { 'Invitation link or code': `Here you go: ${invite_url}.`, 'New password': 'a long password' });
  phone.network.dropReplies(/accept-invite/);
  await tap(phone, 'Accept invitation');
  await expect(text(phone, 'could not be reached')).toBeVisible();
  await phone.network.restore();
  await tap(phone, 'Accept invitation');
  await expect(text(phone, 'No work orders assigned yet.')).toBeVisible();

  const other = await openDevice();
  await other.goto(`/invite?code=${invite_code}`);
  await fill(other, { 'New password': 'another password' });
  await tap(other, 'Accept invitation');
  await expectErrorAt(other, 'Invitation link or code', 'wrong, used or expired');
});

test('a link opened while signed in says so, and works after signing out', async ({ crew, openDevice }) => {
  const { invite_code } = await inviteNewHand(crew);
  const phone = await openDevice(crew.worker);
  await phone.goto(`/setup?code=${SETUP_CODE}`);
  await tap(phone, 'Stay signed in');
  await expect(phone.pendingCount).toBeVisible();

  await phone.goto(`/invite?code=${invite_code}`);
  await expect(text(phone, 'You are signed in as Test Worker')).toBeVisible();
  await confirm(phone, 'Sign out');
  await fill(phone, { 'New password': 'a long password' });
  await tap(phone, 'Accept invitation');
  await expect(text(phone, 'New Hand')).toBeVisible();
  await expect(phone.page).not.toHaveURL(/code=/);
});

test('a fresh invitation resets a password and signs out the old device', async ({ crew, openDevice }) => {
  const oldPhone = await openDevice(crew.worker);
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await desk.goto(`/admin/users/${crew.worker.id}`);
  await tap(desk, 'Reset password');
  await sheet(desk).getByRole('button', { name: 'Reset password' }).click();
  await accept(await openDevice(), await takeInvitation(desk), 'the new password');

  await oldPhone.goto();
  await expect(text(oldPhone, 'The server ended your session')).toBeVisible();
  await fill(oldPhone, { 'E-mail': crew.worker.email, Password: crew.worker.password });
  await tap(oldPhone, 'Sign in');
  await expect(oldPhone.page.getByRole('alert')).toHaveText('Access not authorized');
  await oldPhone.signIn({ email: crew.worker.email, password: 'the new password' });
});

test('changing a password needs the current one', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.billing);
  await tap(phone, 'Account', 'Change password');
  await fill(phone, { 'Current password': 'not my password', 'New password': 'the new password' });
  await tap(phone, 'Show what is typed');
  await expect(field(phone, 'New password')).not.toHaveAttribute('type', 'password');
  await tap(phone, 'Save');
  await expectErrorAt(phone, 'Current password', /password/);
  await fill(phone, { 'Current password': crew.billing.password });
  await phone.page.keyboard.press('Enter');
  await expect(text(phone, 'Password changed')).toBeVisible();
  await save(phone, {}, 'Done');

  await confirm(phone, 'Sign out');
  await phone.signIn({ email: crew.billing.email, password: 'the new password' });
});

test('signing out warns of unsent logs, which are sent after the next sign-in', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await expect(text(phone, crew.order.number)).toBeVisible();
  await phone.network.cut();
  await tap(phone, 'New bore log');
  await fill(phone, { 'Crew notes': 'Rock at the creek' });
  await tap(phone, 'Back');
  await expect(phone.pendingCount).toHaveText('1');
  await tap(phone, 'Account', 'Sign out');
  await expect(sheet(phone)).toContainText('1 log not sent yet');
  await expect(sheet(phone)).toContainText('Signing in again needs a connection');
  await tap(phone, 'Sign out anyway');
  await expect(text(phone, 'No connection')).toBeVisible();

  await phone.network.restore();
  await phone.signIn(crew.worker);
  await expect(phone.pendingCount).toHaveText('0');
  expect((await crew.onServer()).logs).toMatchObject([{ notes: 'Rock at the creek' }]);
});

import { strFromU8, strToU8 } from 'fflate';
import { World } from '../../../../tests/support';
import { MakeLogPdf } from '../application/MakeLogPdf';
import { OpenPdf } from '../application/OpenPdf';
import { RegeneratePdf } from '../application/RegeneratePdf';
import { currentPdf, pdfDelay } from '../domain/logPdfs';
import { PdfRepository } from '../infrastructure/PdfRepository';

let world, supervisor, id;

beforeEach(async () => {
  world = await World.create();
  supervisor = await world.deviceOf(world.supervisor);
  const worker = await world.deviceOf(world.worker);
  ({ id } = await worker.submitNew(world.content()));
  await worker.sync();
  await supervisor.sync();
});
afterEach(() => world.end());

const pdfsOn = device => device.get(PdfRepository).pdfsOf(id);
const open = (device, pdf) => device.get(OpenPdf).run(pdf.id);
const delayOn = async device => pdfDelay(await device.shown(id), await pdfsOn(device), (await device.held(id)).items);

async function billingWithPdf() {
  await supervisor.approve(id);
  await supervisor.sync();
  const billing = await world.deviceOf(world.billing);
  return { billing, pdf: (await pdfsOn(billing))[0] };
}

test('an approval and a correction made offline each get the PDF of their own version', async () => {
  await supervisor.approve(id);
  await supervisor.correct(id, { drilled_ft: 420 });
  expect(await delayOn(supervisor)).toBe('The PDF of version 2 will be made once this log has synced.');
  const preview = strFromU8(await supervisor.get(MakeLogPdf).preview(await supervisor.shown(id)));
  expect(preview).toMatch(/>PREVIEW<.*400 → 420/);

  await supervisor.sync();
  const [second, first] = await pdfsOn(supervisor);
  expect(strFromU8((await open(supervisor, second)).bytes)).toMatch(/>APPROVED<.*>Version 2<.*>420 ft</);
  expect(strFromU8((await open(supervisor, first)).bytes)).toMatch(/>APPROVED<.*>Version 1<.*DRILLED<[^L]*?>400 ft</);
  expect(await delayOn(supervisor)).toBeNull();
});

test('while an upload fails, its maker is told so and billing that the PDF has not arrived', async () => {
  const { billing } = await billingWithPdf();
  supervisor.interference = (exchange, pass) =>
    exchange.path.includes('/pdfs') ? Promise.reject(new Error()) : pass();
  await supervisor.correct(id, { drilled_ft: 420 });
  await supervisor.sync();
  await billing.sync();
  expect(await delayOn(supervisor)).toMatch(/^The PDF of version 2 is waiting to upload/);
  expect(await delayOn(billing)).toMatch(/^The PDF of version 2 has not arrived yet/);
  expect(currentPdf(await billing.shown(id), await pdfsOn(billing))).toBeUndefined();
});

test('a PDF opens offline once it was opened, and leaves the device with its log', async () => {
  const { billing, pdf } = await billingWithPdf();
  billing.setOnline(false);
  await expect(open(billing, pdf)).rejects.toThrow('needs a connection the first time');
  billing.setOnline(true);
  const { bytes } = await open(billing, pdf);
  billing.setOnline(false);
  await billing.restart();
  expect(strFromU8((await open(billing, pdf)).bytes)).toBe(strFromU8(bytes));

  billing.setOnline(true);
  await world.assign([world.worker, world.supervisor]);
  await billing.sync();
  expect(await billing.get(PdfRepository).savedBytes(pdf.id)).toBeUndefined();
  await expect(billing.get(PdfRepository).save(pdf.id, bytes)).rejects.toThrow();
});

test('on a full disk the PDF is shown, and not said to be saved', async () => {
  const { billing, pdf } = await billingWithPdf();
  billing.beforeStatement = sql => {
    if (sql.startsWith('insert into "pdf_files"')) throw new Error('database or disk is full');
  };
  const opened = await open(billing, pdf);
  expect(strFromU8(opened.bytes)).toMatch(/^%PDF-/);
  expect(opened.notSaved).toMatch(/out of storage/);
  expect(await pdfsOn(billing)).toMatchObject([{ saved: false }]);
});

test('an answer that is not a PDF is never kept', async () => {
  const { billing, pdf } = await billingWithPdf();
  billing.interference = async (_, pass) => ({ ...(await pass()), data: strToU8('<html>Sign in to Wi-Fi').buffer });
  await expect(open(billing, pdf)).rejects.toThrow('needs a connection');
  expect(await pdfsOn(billing)).toMatchObject([{ saved: false }]);
});

test('only an administrator regenerates, and two taps add one PDF, which becomes the current one', async () => {
  const { pdf } = await billingWithPdf();
  await expect(supervisor.get(RegeneratePdf).run(id)).rejects.toThrow('Only an administrator');
  const admin = await world.deviceOf(world.admin);
  await Promise.all([1, 2].map(() => admin.get(RegeneratePdf).run(id)));
  expect(await delayOn(admin)).toBe('A new PDF is waiting to upload.');
  world.time += 1000;
  await admin.sync();
  const pdfs = await pdfsOn(admin);
  expect(pdfs.map(each => each.generated_by)).toEqual([world.admin.id, pdf.generated_by]);
  expect(currentPdf(await admin.shown(id), pdfs)).toBe(pdfs[0]);
});

import { render, screen, waitFor } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { createPlatform } from '../../src/infrastructure/platform/createPlatform';
import { sweepPlainCopies } from '../../src/infrastructure/platform/phone/plainCopies';
import { PdfPages } from '../../src/infrastructure/platform/views/PdfPages';
import { PdfThumbnail } from '../../src/infrastructure/platform/views/PdfThumbnail';
import { appState } from './native/appState';
import { files } from './native/files';
import { htmlToPdf } from './native/htmlToPdf';
import { share } from './native/share';

const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));
const PDF = bytesOf('%PDF-1.4 sample');

afterEach(() => jest.useRealTimers());

async function sweepAfterMinutes(minutes: number) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  await sweepPlainCopies();
  clock.mockRestore();
}

describe('making a PDF', () => {
  async function renderTogether(...documents: string[]) {
    jest.useFakeTimers();
    const { pdf } = createPlatform();
    const outcomes = documents.map(html =>
      pdf.render(html).then(
        bytes => Buffer.from(bytes).toString().split('\n')[1],
        error => error.message,
      ),
    );
    await jest.advanceTimersByTimeAsync(120_000);
    return Promise.all(outcomes);
  }

  test('overlapping requests each get their own document, and leave no file', async () => {
    htmlToPdf.delays = [900, 5, 300];
    expect(await renderTogether('first', 'second', 'third')).toEqual(['first', 'second', 'third']);
    expect(htmlToPdf.requests[0]).toMatchObject({ bgColor: '#FFFFFF', padding: 36 });
    expect(files.scratch()).toEqual([]);
  });

  test.each([
    ['never answers', Infinity],
    ['answers just after the watchdog', 45_010],
  ])('a web view that %s fails that document alone', async (_, delay) => {
    htmlToPdf.delays = [delay, 500];
    const failure = Platform.OS === 'ios' ? 'The phone took too long to make the PDF.' : 'PDF conversion timed out';
    expect(await renderTogether('stuck', 'next')).toEqual([failure, 'next']);
    expect(files.scratch()).toEqual([]);
  });

  test('waits for the app to be open', async () => {
    const { pdf } = createPlatform();
    appState.set('background');
    await expect(pdf.render('early')).rejects.toThrow('only while the app is open');
    appState.set('active');
    await pdf.render('later');
    expect(htmlToPdf.requests.map(request => request.html)).toEqual(['later']);
  });
});

describe('sharing', () => {
  const file = { name: 'WO-17_2027-01-06_v2.pdf', mimeType: 'application/pdf', bytes: PDF };

  test('a file goes out under its name, and its copy is deleted once the receiver has had time', async () => {
    writeFileSync(`${files.caches}/other`, '');
    await createPlatform().sharing.sendFile(file);
    expect(share.sent).toEqual([{ name: file.name, type: 'application/pdf', bytes: PDF }]);
    await sweepAfterMinutes(5);
    expect(files.scratch()).toHaveLength(2);
    await sweepAfterMinutes(61);
    expect(files.scratch()).toEqual([`${files.caches}/other`]);
  });

  test.each([
    ['../../a b#1?%.pdf', '..-..-a-b-1-.pdf'],
    ['Peña_12+50.pdf', 'Pe-a_12-50.pdf'],
  ])('the name %s is made safe for a URI', async (name, safe) => {
    await createPlatform().sharing.sendFile({ ...file, name });
    expect(share.sent[0]?.name).toBe(safe);
  });

  test('text is shared, and closing the sheet is no error', async () => {
    const { sharing } = createPlatform();
    await sharing.sendText('code 1234');
    share.userCancels = true;
    await sharing.sendText('never sent');
    await sharing.sendFile(file);
    expect(share.sent).toEqual([{ message: 'code 1234' }]);
  });
});

describe('viewing', () => {
  test('the viewer has a local copy for exactly as long as it shows', async () => {
    render(<PdfPages bytes={PDF} label="Bore log" />);
    await screen.findByLabelText('Bore log');
    await sweepAfterMinutes(600);
    const [copy] = files.scratch();
    expect(screen.UNSAFE_getByType(Pdf).props).toMatchObject({
      source: { uri: `file://${copy}` },
      trustAllCerts: false,
    });
    screen.rerender(<PdfPages bytes={bytesOf('%PDF second')} label="Bore log" />);
    await screen.findByLabelText('Bore log');
    expect(files.scratch().map(path => readFileSync(path, 'utf8'))).toEqual(['%PDF second']);
    screen.unmount();
    await waitFor(() => expect(files.scratch()).toEqual([]));
  });

  test('a thumbnail shows the first page and leaves no file', async () => {
    render(<PdfThumbnail bytes={PDF} label="Preview" />);
    const picture = await screen.findByLabelText('Preview');
    expect(picture.props.source.uri).toBe(`data:image/jpeg;base64,${btoa('page 0')}`);
    expect(files.scratch()).toEqual([]);
  });

  test('a damaged PDF says so and leaves no file', async () => {
    render(<PdfThumbnail bytes={bytesOf('<html>')} label="Preview" />);
    expect(await screen.findByText('This PDF could not be shown.')).toBeOnTheScreen();
    expect(files.scratch()).toEqual([]);
  });
});

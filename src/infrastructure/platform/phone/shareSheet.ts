import Share from 'react-native-share';
import type { OutgoingFile, Sharing } from '../../../domain/ports/platform';
import { writePlainCopy } from './plainCopies';

export const shareSheet: Sharing = {
  fileVerb: 'Share',
  async sendFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
    const copy = await writePlainCopy(name, bytes);
    // The receiving app may still be reading when the sheet closes.
    await Share.open({ url: copy.uri, type: mimeType, failOnCancel: false }).finally(copy.release);
  },
  textVerb: 'Share',
  async sendText(text: string): Promise<void> {
    await Share.open({ message: text, failOnCancel: false });
  },
};

import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { nativeFailure } from './failure';
import { files } from './files';

/** PdfThumbnail.swift and PdfThumbnailModule.kt. Each call leaves a JPEG in the cache. */
export const pdfThumbnail = {
  module: {
    async generate(uri: string, page: number) {
      if (!uri.startsWith('file://') || !readFileSync(decodeURI(uri.slice(7)), 'latin1').startsWith('%PDF')) {
        throw nativeFailure('FILE_NOT_FOUND', `File ${uri} not found`);
      }
      const path = join(files.caches, `${basename(uri).replaceAll('.', '-')}-thumbnail-${page}-4815162342.jpg`);
      writeFileSync(path, `page ${page}`);
      return { uri: `file://${path}`, width: 612, height: 792 };
    },
  },
};

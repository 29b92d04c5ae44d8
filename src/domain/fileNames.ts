/** A stem of three-byte characters is still within the 255 bytes that file systems allow. */
const LONGEST = { part: 40, stem: 80 };
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const UNSAFE_RUN = /[^\p{L}\p{M}\p{N}+]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

function cut(text: string, length: number): string {
  // Cutting may leave half of a surrogate pair, or a separator, at the end.
  return text.slice(0, length).replace(/^-+|[-_\ud800-\udbff]+$/g, '');
}

/**
 * `safeFileName(['WO 10/42', 'José'], 'pdf')` → "WO-10-42_Jose.pdf", which every file system, zip tool and
 * share sheet takes. Long names lose their end, so put first what tells files apart.
 */
export function safeFileName(parts: readonly (string | null | undefined)[], extension: string): string {
  const words = parts.map(part =>
    cut(
      (part ?? '').normalize('NFD').replace(LATIN_ACCENTS, '').normalize('NFC').replace(UNSAFE_RUN, '-'),
      LONGEST.part,
    ),
  );
  const stem = cut(words.filter(Boolean).join('_'), LONGEST.stem) || 'file';
  return `${stem}${WINDOWS_DEVICE.test(stem) ? '_' : ''}.${extension}`;
}

/** Gives back each name, numbered if it was seen before. Windows and macOS ignore case, so this does too. */
export function distinctNamer(): (name: string) => string {
  const taken = new Set<string>();
  return name => {
    let free = name;
    for (let copy = 2; taken.has(free.toLowerCase()); copy += 1) {
      free = name.replace(/(\.[^.]*)?$/, `_${copy}$1`);
    }
    taken.add(free.toLowerCase());
    return free;
  };
}

/** "Ángel" and "ANGEL" come out alike, as do a phone's curly apostrophe and a straight one. */
function folded(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}

/** The rows whose text holds every word of the query, in any order. */
export function matching<Row>(rows: readonly Row[], query: string, textOf: (row: Row) => string): readonly Row[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return rows;
  }
  return rows.filter(row => {
    const text = folded(textOf(row));
    return words.every(word => text.includes(word));
  });
}

const CODE_IN_LINK = /[?&]code=([^\s&#<>"]*[^\s&#<>".,)])/;
const ORIGIN_OF_LINK = /(https?:\/\/[^\s/]+)\/app\//i;

function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A link that was cut short. The server will say that it does not know the code.
    return text;
  }
}

/** Takes a bare code, a set-up or invitation link, or a whole message with such a link in it. */
export function readEntryLink(typed: string): { code: string; server?: string } {
  const code = CODE_IN_LINK.exec(typed)?.[1];
  return code ? { code: unescaped(code), server: ORIGIN_OF_LINK.exec(typed)?.[1] } : { code: typed.trim() };
}

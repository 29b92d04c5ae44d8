/** Has a browser ask before a reload or a closed tab drops unsaved text. A phone has no such moment. */
export function useUnloadQuestion(_unsaved: boolean): void {}

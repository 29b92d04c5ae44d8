/** Something that the operator can put right. It is printed as one line, with no stack. */
export class CommandError extends Error {
  override name = 'CommandError';
}

/** For `catch`: says what was being done, then why it failed. */
export function failWith(doing: string): (error: unknown) => never {
  return (error: unknown): never => {
    if (error instanceof CommandError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandError(`${doing}: ${message || code}`);
  };
}

export function reportFailure(error: unknown): never {
  console.error(error instanceof CommandError ? `error: ${error.message}` : error);
  process.exit(1);
}

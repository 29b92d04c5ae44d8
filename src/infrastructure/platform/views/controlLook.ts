interface ControlState {
  disabled?: boolean;
  invalid?: boolean;
  compact?: boolean;
}

/** The frame that makes a picker look like a text field. */
export function frameClasses({ disabled, invalid, compact }: ControlState): string {
  return [
    'min-h-12 rounded-xl border bg-card',
    invalid ? 'border-danger' : 'border-input',
    compact ? 'px-1' : 'px-3',
    disabled ? 'opacity-50' : '',
  ].join(' ');
}

export function valueClasses(empty: boolean): string {
  return `font-inter text-base ${empty ? 'text-subtle' : 'text-foreground'}`;
}

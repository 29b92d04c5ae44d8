import { formatAmount } from './feet';

/** 1 log, 2 logs. */
export function counted(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${formatAmount(count)} ${count === 1 ? noun : plural}`;
}

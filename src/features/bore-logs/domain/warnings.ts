import { formatFeet } from '../../../domain/feet';
import { hasOverage, OVERAGE_MESSAGE } from '../../../domain/validation';
import { readHead } from './formContent';
import type { LogForm } from './logForm';

export const COPY_WARNING =
  'This is a copy of a log that was changed somewhere else. Submit it only if the bore is not already in, or it will count twice.';

export function overageWarning(form: LogForm): string | null {
  const { values } = readHead(form.head);
  return hasOverage(values)
    ? `${OVERAGE_MESSAGE}: ${formatFeet(values.installed_ft)} installed, ${formatFeet(values.drilled_ft)} drilled.`
    : null;
}

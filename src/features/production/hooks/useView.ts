import type { Day } from '../../../domain/days';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator, useParams } from '../../../infrastructure/react/routes';
import type { DayRange } from '../domain/dayRange';
import { parseView, viewParams, type ParsedView, type ProductionView, type ViewParams } from '../domain/productionView';
import { seesCrews } from '../domain/selection';
import { useToday } from './useToday';

export interface ViewControl extends ParsedView {
  today: Day;
  /** Whether `view` is what was asked for. */
  valid: boolean;
  /** For the date fields: null while one is cleared or half typed. */
  dates: Record<keyof DayRange, Day | null>;
  setDate: (end: keyof DayRange, day: Day | null) => void;
  change: (change: Partial<ProductionView>) => void;
  /** Goes one level down, to what makes up the view once it is narrowed so. */
  open: (narrower: Partial<ProductionView>) => void;
}

/** The view lives in the route's params and nowhere else, so in a browser it is the URL. */
export function useView(fixed: ViewParams = {}): ViewControl {
  const navigator = useNavigator();
  const { me, roster } = useSignedIn();
  // A worker is shown only their own logs, so a link must not put someone else's name over them.
  const params: ViewParams = {
    ...useParams<'Production'>(),
    ...fixed,
    ...(seesCrews(me) ? {} : { by: 'worker', worker: me.id }),
  };
  const today = useToday();
  const parsed = parseView(params, today, roster);
  const { view } = parsed;
  const dates = { from: params.from === '' ? null : view.from, to: params.to === '' ? null : view.to };
  return {
    ...parsed,
    today,
    valid: !parsed.rangeProblem && !parsed.linkProblem,
    dates,
    setDate: (end, day) =>
      navigator.replaceParams({ ...viewParams(view), from: dates.from ?? '', to: dates.to ?? '', [end]: day ?? '' }),
    change: change => navigator.replaceParams(viewParams({ ...view, ...change })),
    open: narrower => navigator.push('ProductionDetail', viewParams({ ...view, ...narrower })),
  };
}

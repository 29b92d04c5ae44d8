/**
 * For what changes at every key. A browser then lays out that box alone, not the whole page. The box needs a height,
 * and a parent that is a block: a flex item is never laid out alone.
 */
export const LAID_OUT_ALONE = 'web:block web:w-full web:[contain:strict]';

import type { MeasuredField } from './fields';

/** A key that a phone's number pad lacks. */
export interface HelperKey {
  face: string;
  name: string;
  press: (text: string) => string;
}

function adds(face: string, name: string, mark: string = face): HelperKey {
  return { face, name, press: text => `${text}${mark}` };
}

const SIGN: HelperKey = {
  face: '±',
  name: 'Change sign',
  press: text => (/^\s*[-−]/.test(text) ? text.replace(/^\s*[-−]/, '') : text.replace(/^\s*\+?/, '-')),
};
const FEET_AND_INCHES = [adds('ft', 'Feet mark', "'"), adds('in', 'Inch mark', '"')];

export const HELPER_KEYS: Record<MeasuredField, readonly HelperKey[]> = {
  station: [adds('+', 'Plus')],
  depth_ft: [SIGN, ...FEET_AND_INCHES],
  offset_ft: [SIGN, ...FEET_AND_INCHES],
  conduit_size_in: [adds('¼', 'One quarter'), adds('½', 'One half'), adds('¾', 'Three quarters')],
  conduit_count: [],
  drilled_ft: FEET_AND_INCHES,
  installed_ft: FEET_AND_INCHES,
};

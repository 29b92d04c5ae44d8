import type { ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { AppText, Icon, KeyboardOffIcon, pageColumn } from '../../../../components';
import { isMeasured, MEASURES, spellReading, type MeasuredField } from '../../domain/fields';
import { HELPER_KEYS } from '../../domain/helperKeys';
import { placeOf, textAt, type Cell } from '../../domain/logForm';
import { useFormState, useOpenForm } from '../../hooks/FormContext';
import { useAdvance } from '../../hooks/useCell';
import { LAID_OUT_ALONE } from './laidOutAlone';
import { SteadyButtons } from './Spot';

const KEY = 'h-12 items-center justify-center rounded-lg active:opacity-70';
/** The bar must stay one line high, and its keys are large already. */
const MOST_TEXT_SCALE = 1.15;

function Understood({ field }: { field: MeasuredField }): ReactElement {
  const line = useFormState(({ form, focused }) => {
    const cell = focused ?? '';
    const station = field === 'station' ? '' : form.rows[placeOf(cell).rowKey ?? -1]?.station;
    const reading = spellReading(field, textAt(form, cell));
    return `${MEASURES[field].label}${station ? ` at ${station}` : ''}${reading ? `:  ${reading}` : ''}`;
  });
  return (
    <AppText variant="label" tabular numberOfLines={1} className={`px-1 web:h-5 ${LAID_OUT_ALONE}`}>
      {line}
    </AppText>
  );
}

function Keys({ field }: { field: MeasuredField }): ReactElement {
  const { editor } = useOpenForm();
  const advance = useAdvance();
  const atFocus = (act: (cell: Cell) => void) => (): void => {
    const { focused } = editor.state.getState();
    focused && act(focused);
  };
  const finish = (): void => {
    editor.tidy();
    Keyboard.dismiss();
  };
  const next = field === 'depth_ft' || field === 'offset_ft' ? 'Next station' : 'Next';
  return (
    <View className="flex-row gap-1">
      <Pressable role="button" aria-label="Hide keyboard" tabIndex={-1} onPress={finish} className={`${KEY} w-[44px]`}>
        <Icon glyph={KeyboardOffIcon} size={22} />
      </Pressable>
      {HELPER_KEYS[field].map(({ face, name, press }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={name}
          tabIndex={-1}
          onPress={atFocus(cell => editor.type(cell, press(textAt(editor.form, cell))))}
          className={`${KEY} min-w-[44px] max-w-16 flex-1 bg-muted`}
        >
          <AppText variant="heading" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {face}
          </AppText>
        </Pressable>
      ))}
      <Pressable
        role="button"
        aria-label={next}
        tabIndex={-1}
        onPress={atFocus(advance)}
        className={`${KEY} min-w-[112px] flex-[3] bg-primary`}
      >
        <AppText variant="strong" ink="on-primary" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {next}
        </AppText>
      </Pressable>
    </View>
  );
}

/** Sits on the keyboard: what the focused number was understood as, the keys that a number pad lacks, and Next. */
export function KeyBar(): ReactElement | null {
  // Not the cell, so that going from one row's depth to the next redraws only the line above the keys.
  const field = useFormState(({ focused }) => placeOf(focused ?? '').field);
  return isMeasured(field) ? (
    <SteadyButtons className="border-t border-border bg-card">
      <View className={`gap-1 px-2 pb-2 pt-1.5 ${pageColumn()}`}>
        <View className="web:block">
          <Understood field={field} />
        </View>
        <Keys field={field} />
      </View>
    </SteadyButtons>
  ) : null;
}

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, pageColumn, Undo2Icon } from '../../../../components';
import { useFormState, useOpenForm } from '../../hooks/FormContext';
import { SteadyButtons } from './Spot';

const OFFERED_MS = 20_000;

export function UndoBar(): ReactElement | null {
  const { editor } = useOpenForm();
  const undo = useFormState(state => state.undo);
  useEffect(() => {
    const timer = undo ? setTimeout(() => editor.forgetUndo(), OFFERED_MS) : undefined;
    return () => clearTimeout(timer);
  }, [editor, undo]);
  return (
    undo && (
      <SteadyButtons className="border-t border-border bg-info-tint">
        <View className={`flex-row items-center pl-4 ${pageColumn()}`}>
          <AppText role="status" aria-live="polite" variant="label" numberOfLines={2} className="flex-1">
            {undo.message}
          </AppText>
          <Button kind="quiet" label="Undo" glyph={Undo2Icon} onPress={() => editor.undo()} />
        </View>
      </SteadyButtons>
    )
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FieldFrame, PenLineIcon } from '../../../components';
import { useStoredSignature } from '../hooks/useStoredSignature';
import { SignatureSheet } from './SignatureSheet';
import { SignatureView } from './SignatureView';

interface SignatureFieldProps {
  /** SVG path data; null while unsigned. */
  value: string | null;
  onChange: (path: string | null) => void;
}

/** An optional signature: drawn once, kept on this device, and from then on applied with one tap. */
export function SignatureField({ value, onChange }: SignatureFieldProps): ReactElement {
  const { stored, store } = useStoredSignature();
  const [drawing, setDrawing] = useState(false);
  const signWithNew = async (path: string): Promise<void> => {
    await store(path);
    onChange(path);
    setDrawing(false);
  };
  return (
    <FieldFrame label="Signature (optional)">
      {value ? (
        <View className="items-center justify-between rounded-xl border border-border px-2 pt-2 sm:flex-row sm:pt-0">
          <SignatureView path={value} />
          <View className="flex-row">
            <Button kind="quiet" label="Redraw" spokenLabel="Redraw signature" onPress={() => setDrawing(true)} />
            <Button kind="quiet" label="Remove" spokenLabel="Remove signature" onPress={() => onChange(null)} />
          </View>
        </View>
      ) : (
        <Button
          kind="secondary"
          glyph={PenLineIcon}
          label={stored ? 'Use my signature' : 'Add signature'}
          disabled={stored === undefined}
          onPress={() => (stored ? onChange(stored) : setDrawing(true))}
        />
      )}
      {drawing && <SignatureSheet onDrawn={signWithNew} onClose={() => setDrawing(false)} />}
    </FieldFrame>
  );
}

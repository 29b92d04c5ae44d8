import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText, Button, Problem, Sheet } from '../../../components';
import { parseOrRefuse } from '../../../domain/refusal';
import { SIGNATURE_BOX, signatureSchema } from '../../../domain/validation';
import { useAction } from '../../../infrastructure/react/useAction';
import { inkPoint, NO_INK, penDown, penTo } from '../domain/signatureInk';
import { SignatureStrokes } from './SignatureView';

const styles = StyleSheet.create({ pad: { aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height } });

interface SignatureSheetProps {
  onDrawn: (path: string) => Promise<void>;
  onClose: () => void;
}

export function SignatureSheet({ onDrawn, onClose }: SignatureSheetProps): ReactElement {
  const [ink, setInk] = useState(NO_INK);
  const padWidth = useRef<number>(SIGNATURE_BOX.width);
  const keep = useAction(() => onDrawn(parseOrRefuse(signatureSchema, ink.path)));
  const drawing = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: touch => setInk(drawn => penDown(drawn, inkPoint(touch, padWidth.current))),
    onUpdate: touch => setInk(drawn => penTo(drawn, inkPoint(touch, padWidth.current))),
  });
  const clear = (): void => {
    setInk(NO_INK);
    keep.clear();
  };
  return (
    <Sheet title="Your signature" onClose={onClose} scrolls={false}>
      <AppText variant="caption">Sign once with your finger. From then on, one tap signs.</AppText>
      <GestureDetector gesture={drawing}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          className="w-full rounded-xl border border-input bg-background"
          style={styles.pad}
          onLayout={({ nativeEvent }) => (padWidth.current = nativeEvent.layout.width)}
        >
          <View className="absolute inset-x-4 bottom-6 h-px bg-border" />
          <View pointerEvents="none" className="absolute inset-0">
            <SignatureStrokes path={ink.path} />
          </View>
        </View>
      </GestureDetector>
      <Problem message={keep.problem} />
      <View className="flex-row gap-2">
        <Button kind="secondary" label="Clear" onPress={clear} />
        <Button label="Use signature" className="flex-1" disabled={!ink.path} busy={keep.busy} onPress={keep.run} />
      </View>
    </Sheet>
  );
}

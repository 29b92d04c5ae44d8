import { memo, type ReactElement } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText, EllipsisVerticalIcon, GripVerticalIcon, Icon } from '../../../../components';
import type { RowHeights } from '../../domain/RowHeights';
import { useRowDrag, type DragStore } from '../../hooks/useRowDrag';
import { SteadyButtons } from './Spot';
import { RowRemarks, StationCells } from './StationCells';

const styles = StyleSheet.create({ lifted: { zIndex: 1 } });

/** The width of the buttons at either end of a row. */
export const ROW_END = 'w-[44px]';
const END_BUTTON = `${ROW_END} h-12 flex-row items-center justify-center rounded-lg active:bg-muted`;

interface StationRowProps {
  rowKey: number;
  index: number;
  /** Room for a button at the right. Without it, tapping the handle does that button's job. */
  roomy: boolean;
  drags: DragStore;
  heights: RowHeights;
  onOpen: (rowKey: number) => void;
}

export const StationRow = memo(({ rowKey, index, roomy, drags, heights, onOpen }: StationRowProps): ReactElement => {
  const { gesture, lifted, shift, justDragged } = useRowDrag(rowKey, index, drags, heights);
  const open = (): void => void (justDragged() || onOpen(rowKey));
  const options = { role: 'button', 'aria-label': `Row ${index + 1} options`, onPress: open } as const;
  return (
    <Animated.View
      style={[shift !== 0 && { transform: [{ translateY: shift }] }, lifted && styles.lifted]}
      onLayout={({ nativeEvent }) => heights.record(rowKey, nativeEvent.layout.height)}
    >
      <View className={`rounded-xl py-1 ${roomy ? '' : 'pr-1.5'} ${lifted ? 'bg-info-tint' : 'bg-card'}`}>
        <View className="flex-row items-center">
          <GestureDetector gesture={gesture}>
            <SteadyButtons>
              <Pressable
                {...options}
                aria-hidden={roomy}
                tabIndex={roomy ? -1 : 0}
                testID={`row-handle-${index + 1}`}
                className={END_BUTTON}
              >
                {index < 999 && <Icon glyph={GripVerticalIcon} size={14} />}
                <AppText variant="overline" tabular maxFontSizeMultiplier={1.2} className="min-w-4 text-center">
                  {index + 1}
                </AppText>
              </Pressable>
            </SteadyButtons>
          </GestureDetector>
          <StationCells rowKey={rowKey} number={index + 1} />
          {roomy && (
            <SteadyButtons>
              <Pressable {...options} className={END_BUTTON}>
                <Icon glyph={EllipsisVerticalIcon} />
              </Pressable>
            </SteadyButtons>
          )}
        </View>
        <RowRemarks rowKey={rowKey} onOpen={open} />
      </View>
    </Animated.View>
  );
});

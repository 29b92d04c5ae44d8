import type { ReactElement } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

/** Stands where a PDF will be, or would have been. */
export function PdfNotice({ failed }: { failed: boolean }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center p-3">
      {failed ? (
        <Text role="alert" className="text-center font-inter text-sm text-subtle">
          This PDF could not be shown.
        </Text>
      ) : (
        <ActivityIndicator aria-label="Opening the PDF" />
      )}
    </View>
  );
}

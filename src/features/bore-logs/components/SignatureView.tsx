import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../../components';
import { SIGNATURE_BOX } from '../../../domain/validation';

/** Fills its parent. */
export function SignatureStrokes({ path }: { path: string }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}>
      <Path
        d={path}
        fill="none"
        stroke={usePalette().foreground}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function SignatureView({ path }: { path: string }): ReactElement {
  return (
    <View accessible role="img" aria-label="Signature" className="h-16 w-48">
      <SignatureStrokes path={path} />
    </View>
  );
}

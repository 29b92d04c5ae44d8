import { useWindowDimensions } from 'react-native';

/** Whether six columns of figures fit beside the names and the side tabs, which takes more than `useIsWide`. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= 1240;
}

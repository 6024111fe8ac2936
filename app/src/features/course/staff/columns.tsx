import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Room for the side bar and two columns of fields. */
const sideBySideFrom = 1100;

/** Two columns on a laptop, one under the other elsewhere. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isSideBySide = useWindowDimensions().width >= sideBySideFrom;
  const column = isSideBySide ? 'flex-1 gap-4' : 'gap-4';
  return (
    <View className={isSideBySide ? 'flex-row items-start gap-6' : 'gap-4'}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
}

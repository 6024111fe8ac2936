import { View } from 'react-native';

import { cx } from './theme';

export const Skeleton = ({ className }: { className?: string }) => (
  <View aria-hidden className={cx('rounded-lg bg-sunken', className)} />
);

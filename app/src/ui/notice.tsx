import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { softGrounds } from './badge';
import { type Action, Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { cx } from './theme';

interface NoticeProps {
  text: string;
  tone?: 'accent' | 'danger' | 'gold';
  action?: Action;
}

export function Notice({ text, tone = 'accent', action }: NoticeProps) {
  const isFailure = tone === 'danger';
  return (
    <View className={cx('flex-row flex-wrap items-center justify-end rounded-md', softGrounds[tone])}>
      <View className="shrink grow basis-48 flex-row items-center gap-2.5 p-3">
        <Icon icon={isFailure ? CircleAlert : Info} tone={tone} />
        <Text role={isFailure ? 'alert' : 'status'} variant="small" className="flex-1">
          {text}
        </Text>
      </View>
      {action && <Button kind="ghost" {...action} />}
    </View>
  );
}

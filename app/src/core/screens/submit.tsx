import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { useI18n } from '../i18n';
import { useIsOnline } from '../queries';

interface SubmitProps {
  form: { send: () => void; isSending: boolean; isWaiting?: boolean; error: string | undefined };
  label: string;
  kind?: 'primary' | 'danger';
  disabled?: boolean;
}

export function Submit({ form, label, kind, disabled }: SubmitProps) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  return (
    <View className="gap-2">
      {form.error ? <Notice tone="danger" text={form.error} /> : null}
      <Button
        kind={kind}
        label={label}
        onPress={form.send}
        busy={form.isSending}
        disabled={!isOnline || form.isWaiting || disabled}
      />
      {!isOnline && (
        <Text role="status" variant="small" tone="muted" center>
          {t('common.offline')}
        </Text>
      )}
    </View>
  );
}

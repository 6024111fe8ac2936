import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { hasCode } from '@/core/api';
import { describeError, useI18n } from '@/core/i18n';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

import { dismiss, retry, type Upload } from './use-uploads';

function UploadRow({ upload }: { upload: Upload }) {
  const { t } = useI18n();
  const { title, failure } = upload;
  // An empty file is refused for its size.
  const isRefused = hasCode(failure, 'too_large', 'unsupported_type') || upload.file.size === 0;
  const isUnreadable = hasCode(failure, 'unreadable_pdf', 'unreadable_picture', 'too_many_pixels');
  return (
    <View role="listitem" className="flex-row items-center py-2 pe-1 ps-4">
      <View className="flex-1 gap-1.5 pe-2">
        <Text variant="label" userText numberOfLines={2}>
          {title}
        </Text>
        {failure ? (
          <Text role="alert" variant="small" tone="danger">
            {isRefused ? t('board.fileRefused') : describeError(failure)}
          </Text>
        ) : (
          <ProgressBar percent={upload.percent} label={title} />
        )}
      </View>
      {failure && !isRefused && !isUnreadable ? (
        <IconButton icon={RotateCw} label={t('common.retry')} onPress={() => retry(upload)} />
      ) : null}
      <IconButton icon={X} label={t('common.cancel')} onPress={() => dismiss(upload)} />
    </View>
  );
}

export function UploadList({ uploads }: { uploads: Upload[] }) {
  if (uploads.length === 0) return null;
  return (
    <Card flush>
      <View role="list">
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </View>
    </Card>
  );
}

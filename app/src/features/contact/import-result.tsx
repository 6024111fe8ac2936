import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import type { ContactImport } from '@/core/api';
import { hasMessage, isolate, useI18n } from '@/core/i18n';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

export function ImportResult({ result }: { result: ContactImport }) {
  const { t } = useI18n();
  return (
    <View role="status">
      <Card className="flex-row items-center gap-4 border-accent-soft bg-accent-soft">
        <Icon icon={result.added > 0 ? CircleCheck : Info} size={32} tone="accent" />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t('import.added', { count: result.added })}</Text>
          {result.skipped > 0 && <Text variant="small">{t('import.skipped', { count: result.skipped })}</Text>}
          {result.ignoredColumns.length > 0 && (
            <Text variant="small" tone="muted">
              {t('import.ignored', { columns: result.ignoredColumns.map(isolate).join(' · ') })}
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
}

export function ImportRemarks({ result }: { result: ContactImport }) {
  const { t, format } = useI18n();
  if (result.remarks.length === 0) return null;
  return (
    <Card className="gap-4">
      {result.remarks.map(({ line, name, cause }) => {
        const explanation = `import.cause.${cause}`;
        return (
          <View key={`${line} ${cause}`} className="gap-0.5">
            <Text variant="label">
              {t('import.line', { line: format.number(line) })}
              {name && ` · ${isolate(name)}`}
            </Text>
            <Text variant="small" tone="muted">
              {hasMessage(explanation) && t(explanation)}
            </Text>
          </View>
        );
      })}
      {result.moreRemarks > 0 && (
        <Text variant="small" tone="muted">
          {t('import.more', { count: format.number(result.moreRemarks) })}
        </Text>
      )}
    </Card>
  );
}

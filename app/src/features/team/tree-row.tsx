import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Users from 'lucide-react-native/icons/users';
import { Pressable, View } from 'react-native';

import type { Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useNameOf } from '@/features/community';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { PersonButton } from './person-button';
import type { Selection } from './selection';
import type { TreeRow } from './use-tree';

// The first levels step in clearly, and ten still fit a small phone.
const indentOf = (depth: number) => Math.min(depth - 1, 3) * 16 + Math.max(0, depth - 4) * 5;

interface TreeRowProps {
  row: TreeRow;
  /** Absent in search results, which are not indented. */
  onToggle?: (id: string) => void;
  onOpen: (person: Person) => void;
  selection: Selection;
  isOpen: boolean;
}

export function TreeRowView({ row, onToggle, onOpen, selection, isOpen }: TreeRowProps) {
  const { t, format } = useI18n();
  const nameOf = useNameOf();
  const indent = { marginStart: onToggle ? indentOf(row.depth) : 0 };
  if ('loadMore' in row) {
    return (
      <View style={indent}>
        <Button kind="ghost" label={t('common.showMore')} busy={row.isLoading} onPress={row.loadMore} />
      </View>
    );
  }
  const { progress, isExpanded } = row;
  return (
    <View style={indent}>
      <Card flush className={cx('flex-row items-center', isOpen && 'border-accent')}>
        <PersonButton person={row} onOpen={onOpen} selection={selection} disabled={progress === undefined}>
          {progress !== undefined && (
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <ProgressBar percent={progress} label={t('team.progress')} />
              </View>
              <Text variant="caption" tone="muted" className="min-w-9">
                {format.percent(progress)}
              </Text>
            </View>
          )}
          {(!onToggle || row.depth > 4) && (
            <Text variant="caption" tone="muted">
              {t('team.depth', { depth: row.depth })}
            </Text>
          )}
        </PersonButton>
        {onToggle && row.hasRecruits ? (
          <Pressable
            role="button"
            aria-label={t('team.recruitsOf', { name: nameOf(row) })}
            aria-expanded={isExpanded}
            onPress={() => onToggle(row.id)}
            className="w-12 items-center justify-center self-stretch -outline-offset-4 hover:bg-ground active:bg-sunken"
          >
            <Icon icon={Users} size={18} tone="accent" />
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="accent" />
          </Pressable>
        ) : (
          onToggle && <View className="w-12" />
        )}
      </Card>
    </View>
  );
}

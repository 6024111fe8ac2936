import { Redirect } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import type { Account } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useMe } from '@/core/session/me';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface AccountPickerProps {
  title: string;
  explanation: string;
  canPick?: (account: Account) => boolean;
  /** The body of the sheet that opens for the chosen person. */
  children: (account: Account) => ReactNode;
}

/** The owner's search among people of every status. */
export function AccountPicker({ title, explanation, canPick = () => true, children }: AccountPickerProps) {
  const { t } = useI18n();
  const isOwner = useMe()?.isOwner === true;
  const [q, setQuery] = useState<string>();
  const [picked, setPicked] = useState<Account>();
  const pages = usePages('searchAccounts', { q }, { enabled: isOwner });
  if (!isOwner) return <Redirect href="/settings" />;
  return (
    <>
      <ListScreen
        title={title}
        back="/settings"
        pages={pages}
        header={
          <>
            <Text tone="muted">{explanation}</Text>
            <SearchField label={t('owner.search')} onSearch={setQuery} />
          </>
        }
        empty={<EmptyState icon={SearchX} text={t('owner.nobody')} />}
        renderItem={(account) => (
          <Card flush>
            <ListRow
              leading={<Avatar name={account.displayName} />}
              title={account.displayName}
              subtitle={account.email}
              trailing={account.status !== 'approved' && <Badge label={t(`owner.status.${account.status}`)} />}
              onPress={canPick(account) ? () => setPicked(account) : undefined}
            />
          </Card>
        )}
      />
      {picked && (
        <Sheet isOpen title={picked.displayName} onClose={() => setPicked(undefined)}>
          {children(picked)}
        </Sheet>
      )}
    </>
  );
}

import { Redirect, router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { View } from 'react-native';

import { call, choosePhotos, limits, type Team, upload } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useRead, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { useMe } from '@/core/session/me';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { AccentField } from './accent-field';
import { ZoneField } from './zone-field';

export function IdentityScreen() {
  const { t } = useI18n();
  const query = useRead('getTeam', {});
  if (!useMe()?.isOwner) return <Redirect href="/settings" />;
  return (
    <Screen title={t('identity.title')} back="/settings">
      <Loaded query={query}>
        {(team) => (
          <>
            <LogoCard url={team.logoUrl} />
            <IdentityForm team={team} />
          </>
        )}
      </Loaded>
      <Card flush>
        <ListRow icon={ScrollText} title={t('shell.safety')} onPress={() => router.push('/staff/safety')} />
      </Card>
    </Screen>
  );
}

function LogoCard({ url }: { url?: string }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const change = useWrite(async () => {
    const [picture] = await choosePhotos(1);
    if (picture) await call('updateTeam', { body: { logoKey: await upload('cover', picture) } });
  });
  const remove = useWrite(() => call('updateTeam', { body: { logoKey: '' } }));
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        {url ? <Logo url={url} size={72} /> : null}
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t('identity.logo')}</Text>
          <Text variant="small" tone="muted">
            {t('identity.logo.hint')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          icon={ImagePlus}
          label={t('identity.logo.choose')}
          busy={change.isPending}
          disabled={!isOnline}
          onPress={change.mutate}
        />
        {url ? (
          <Button kind="ghost" label={t('identity.logo.remove')} disabled={!isOnline} onPress={remove.mutate} />
        ) : null}
      </View>
    </Card>
  );
}

function IdentityForm({ team: { name, timeZone, accent = '', contact = '' } }: { team: Team }) {
  const { t } = useI18n();
  const form = useForm({
    initial: { name, timeZone, accent, contact },
    limits: limits.TeamInput,
    draft: 'team',
    submit: (body) => call('updateTeam', { body }).then(() => showToast(t('common.saved'))),
  });
  return (
    <Card className="gap-5">
      <Field label={t('setup.teamName')} {...form.field('name')} />
      <AccentField {...form.field('accent')} />
      <ZoneField {...form.field('timeZone')} />
      <Field
        label={t('identity.contact')}
        hint={t('identity.contact.hint')}
        autoCapitalize="none"
        {...form.field('contact')}
      />
      <Submit form={form} label={t('common.save')} />
    </Card>
  );
}

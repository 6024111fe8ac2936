import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';

import { call, choosePhotos, limits, type Me, upload } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { VisibilityBadge } from '@/features/moderation';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { SignedIn } from './components/signed-in';
import { SponsorCode } from './components/sponsor-code';

export function ProfileScreen() {
  return (
    <Screen title={useI18n().t('member.profile')} back="/menu">
      <SignedIn>{(me) => <Profile me={me} />}</SignedIn>
    </Screen>
  );
}

function Profile({ me }: { me: Me }) {
  const { t } = useI18n();
  const form = useForm({
    initial: { displayName: me.displayName, bio: me.bio },
    limits: limits.ProfileInput,
    draft: 'profile',
    async submit(body) {
      await call('updateMe', { body });
      showToast(t('common.saved'));
    },
  });
  const changePhoto = useWrite(async () => {
    const [photo] = await choosePhotos(1);
    if (photo) await call('updateMe', { body: { avatarKey: await upload('avatar', photo) } });
  });
  const removePhoto = useWrite(() => call('updateMe', { body: { avatarKey: '' } }));

  return (
    <>
      <View className="items-center gap-3">
        <Avatar name={me.displayName} url={me.avatarUrl} size={104} />
        <VisibilityBadge visibility={me.visibility} />
        <Text tone="muted" variant="small" center>
          {me.email}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            kind="secondary"
            icon={Camera}
            label={t('member.photo.change')}
            busy={changePhoto.isPending}
            onPress={() => changePhoto.mutate()}
          />
          {me.avatarUrl ? (
            <Button kind="ghost" label={t('member.photo.remove')} onPress={() => removePhoto.mutate()} />
          ) : null}
        </View>
      </View>
      <Field label={t('auth.name')} autoComplete="name" {...form.field('displayName')} />
      <Field label={t('member.bio')} multiline {...form.field('bio')} />
      <Submit form={form} label={t('common.save')} />
      {me.status === 'approved' && (
        <Card>
          <SponsorCode code={me.sponsorCode} />
        </Card>
      )}
    </>
  );
}

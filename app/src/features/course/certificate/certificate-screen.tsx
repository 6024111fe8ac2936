import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import type { HostInstance } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { sharesByDownload, shareView } from '@/platform/share';
import { Button } from '@/ui/button';
import { showToast } from '@/ui/toast';

import { ReviewInvitation } from '../reviews/review-invitation';
import { Diploma } from './diploma';

/** The route's id is the course's. */
export function CertificateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getCertificate', { id });
  const diploma = useRef<HostInstance>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function share(courseTitle: string) {
    if (!diploma.current) return;
    setIsSharing(true);
    await shareView(diploma.current, `${t('certificate.title')} - ${courseTitle}`).catch(() =>
      showToast(t('certificate.shareFailed'), 'danger'),
    );
    setIsSharing(false);
  }

  const { data } = query;
  return (
    <Screen
      title={t('certificate.title')}
      back="/"
      footer={
        data && (
          <Button
            icon={sharesByDownload ? Download : Share}
            label={t(sharesByDownload ? 'certificate.download' : 'certificate.share')}
            busy={isSharing}
            onPress={() => void share(data.courseTitle)}
          />
        )
      }
    >
      <Loaded query={query}>{(certificate) => <Diploma ref={diploma} certificate={certificate} />}</Loaded>
      {data && <ReviewInvitation courseId={id} />}
    </Screen>
  );
}

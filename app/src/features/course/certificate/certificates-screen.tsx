import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';

import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';

import { CertificateRow } from './certificate-row';

export function CertificatesScreen() {
  const { t } = useI18n();
  const pages = usePages('listCertificates', {});
  const browse = { label: t('home.browse'), onPress: () => router.navigate('/courses') };
  return (
    <ListScreen
      title={t('certificate.list')}
      back="/"
      pages={pages}
      renderItem={(certificate) => (
        <Card flush>
          <CertificateRow certificate={certificate} />
        </Card>
      )}
      empty={<EmptyState icon={Award} text={t('certificate.none')} action={browse} />}
    />
  );
}

import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import { View } from 'react-native';

import type { Certificate } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

export function CertificateRow({ certificate }: { certificate: Certificate }) {
  const { format } = useI18n();
  return (
    <ListRow
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-full bg-gold-soft">
          <Icon icon={Award} size={20} tone="gold" />
        </View>
      }
      title={certificate.courseTitle}
      subtitle={format.date(certificate.issuedAt)}
      onPress={() => router.push(`/certificates/${certificate.courseId}`)}
    />
  );
}

import BookOpen from 'lucide-react-native/icons/book-open';

import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Picture } from '@/ui/picture';
import { useUiLocale } from '@/ui/theme';

import { CreateButton } from './create-button';
import { OrderedList } from './ordered-list';

export function StaffCoursesScreen() {
  const { t } = useI18n();
  const { words } = useUiLocale();
  const pages = usePages('listStaffCourses', {});

  return (
    <Screen title={t('editor.courses')} back="/menu" footer={<CreateButton />}>
      <Loaded query={pages}>
        {(courses) =>
          courses.length === 0 ? (
            <EmptyState icon={BookOpen} text={t('editor.courses.empty')} />
          ) : (
            <OrderedList
              items={courses}
              leading={({ coverUrl }) => <Picture url={coverUrl} label="" className="h-14 w-20 rounded-md" />}
              describe={({ lessonCount, startedCount }) =>
                `${t('editor.lessonCount', { count: lessonCount })} · ${t('editor.startedCount', { count: startedCount })}`
              }
            />
          )
        }
      </Loaded>
      {pages.loadMore && <Button kind="ghost" label={words.showMore} onPress={pages.loadMore} />}
    </Screen>
  );
}

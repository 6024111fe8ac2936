export { LessonEditorScreen as default } from '@/features/course/staff/lesson-editor-screen';

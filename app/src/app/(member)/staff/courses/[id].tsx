export { CourseEditorScreen as default } from '@/features/course/staff/course-editor-screen';

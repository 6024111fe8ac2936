export { FolderEditorScreen as default } from '@/features/board/staff/folder-editor-screen';

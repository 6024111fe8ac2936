export { FoldersEditorScreen as default } from '@/features/board/staff/folders-editor-screen';

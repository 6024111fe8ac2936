export { FolderScreen as default } from '@/features/board/folder-screen';

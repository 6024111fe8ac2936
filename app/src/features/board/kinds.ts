import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

export const kindIcons = { image: Image, link: Link, pdf: FileText, text: MessageSquareText };

/** Signed links last 15 minutes, so a list that stays open asks for new ones before that. */
export const keepLinksFresh = { refetchInterval: 10 * 60_000 };

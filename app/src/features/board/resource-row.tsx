import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Resource } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { openLink } from '@/core/links';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Picture } from '@/ui/picture';
import { PictureViewer } from '@/ui/picture-viewer';
import { Text } from '@/ui/text';

import { readPdf, useCopy, useShareButton } from './actions';
import { kindIcons } from './kinds';
import { TextCard } from './text-card';
import { type Row, rowsOf, TileRow } from './tiles';

type Props = { resource: Resource };

function ImageTile({ resource }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const share = useShareButton(resource);
  return (
    <>
      <Card flush className="grow" onPress={() => setIsOpen(true)}>
        <Picture url={resource.thumbnailUrl} className="aspect-[4/3] w-full" />
        <Text variant="label" userText numberOfLines={2} className="mx-3 my-2.5">
          {resource.title}
        </Text>
      </Card>
      {isOpen && resource.url ? (
        <PictureViewer
          url={resource.url}
          label={resource.title}
          onClose={() => setIsOpen(false)}
          actions={<Button {...share} />}
        />
      ) : null}
    </>
  );
}

function DocumentCard({ resource }: Props) {
  const { t } = useI18n();
  const copy = useCopy();
  const share = useShareButton(resource);
  const { title, url = '' } = resource;
  const isPdf = resource.kind === 'pdf';
  return (
    <Card flush className="flex-row items-center pe-1.5">
      <View className="flex-1">
        <ListRow
          icon={kindIcons[resource.kind]}
          title={title}
          subtitle={isPdf ? t('board.kind.pdf') : url.split(/[/?#]/)[2]}
          trailing={<View />}
          onPress={() => (isPdf ? readPdf(resource) : openLink(url))}
        />
      </View>
      {!isPdf && <IconButton icon={Copy} label={t('board.copyLink')} onPress={() => copy(url)} />}
      {isPdf &&
        (share.busy ? (
          <ActivityIndicator aria-label={t('common.loading')} className="w-11" />
        ) : (
          <IconButton {...share} />
        ))}
    </Card>
  );
}

export const resourceRowsOf = (resources: Resource[] | undefined, columns: number) =>
  rowsOf(resources, columns, ({ kind }) => kind === 'image');

export function ResourceRow({ row: { items } }: { row: Row<Resource> }) {
  const [first] = items;
  if (first.kind === 'text') return <TextCard resource={first} />;
  if (first.kind !== 'image') return <DocumentCard resource={first} />;
  return (
    <TileRow>
      {items.map((image) => (
        <ImageTile key={image.id} resource={image} />
      ))}
    </TileRow>
  );
}

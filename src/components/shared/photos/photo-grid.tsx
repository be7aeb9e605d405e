import { Image } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useAttachmentUri } from '@/api/events/use-attachment-uri';
import {
  Icon,
  Overlay,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
  useBackHandler,
  useDisclosure,
  ZoomableImage,
} from '@/components/ui';
import { t } from '@/lib/i18n';

type PhotoGridProps = {
  title: string;
  paths: readonly string[];
  onRemove?: (path: string) => void;
};
type ThumbnailProps = Omit<PhotoGridProps, 'paths'> & { path: string; number: number };

function PhotoViewer({
  title,
  uri,
  onClose,
}: {
  title: string;
  uri: string;
  onClose: () => void;
}): ReactNode {
  useBackHandler(true, onClose);
  return (
    <Overlay>
      <View style={StyleSheet.absoluteFill}>
        <Screen>
          <ScreenHeader title={title} navigation="close" onBack={onClose} />
          <ZoomableImage uri={uri} label={title} onError={onClose} />
        </Screen>
      </View>
    </Overlay>
  );
}

function Thumbnail({ title, path, number, onRemove }: ThumbnailProps): ReactNode {
  const uri = useAttachmentUri(useEventData().event.id, path) ?? '';
  const viewer = useDisclosure();
  const [isMissing, setIsMissing] = useState(false);
  return (
    <View>
      <Touchable
        label={isMissing ? t('photos.missing') : t('photos.open', { number })}
        disabled={isMissing}
        onPress={viewer.onOpen}
        className="size-[104px] items-center justify-center gap-1 overflow-hidden rounded-xl bg-surface-variant"
      >
        {isMissing ? (
          <>
            <Icon icon={ImageOffIcon} color="muted-foreground" />
            <Text variant="footnote">{t('photos.missing')}</Text>
          </>
        ) : (
          <Image
            source={{ uri }}
            onError={() => setIsMissing(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          label={t('photos.remove', { number })}
          onPress={() => onRemove(path)}
          className="absolute right-0 top-0 size-11 items-end p-1.5"
        >
          <View className="rounded-full bg-background p-1.5">
            <Icon icon={XIcon} size={14} />
          </View>
        </Touchable>
      )}
      {viewer.isOpen && <PhotoViewer title={title} uri={uri} onClose={viewer.onClose} />}
    </View>
  );
}

/** Thumbnails that open full screen. */
export function PhotoGrid({ paths, ...props }: PhotoGridProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {paths.map((path, index) => (
        <Thumbnail key={path} path={path} number={index + 1} {...props} />
      ))}
    </View>
  );
}

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import XIcon from 'lucide-react-native/icons/x';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';

import { IconButton } from '../button';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { Overlay, OverlayHost } from './overlay';
import { DOUBLE_TAP_INTERVAL_MS, TouchBlocker } from './touch-blocker';
import { useBackHandler } from './use-back-handler';

export type SheetState = { isOpen: boolean; onClose: () => void };

type SheetProps = SheetState & {
  /** A fixed height, for search results. By default the sheet fits its content. */
  isTall?: boolean;
  /** False when the content has a vertical gesture of its own, such as a picker wheel. */
  isContentDraggable?: boolean;
  /** Mounted only while the sheet shows, so its state resets on each opening. */
  children: ReactNode;
};

type SheetHeaderProps = { title: string; action?: ReactNode };

const ANIMATION = { duration: 220 };
const TALL_SNAP_POINTS = ['92%'];
const TOP_MARGIN = 12;

const SheetContext = createContext<SheetState | undefined>(undefined);

export function useIsInsideSheet(): boolean {
  return useContext(SheetContext) !== undefined;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetSurface({
  isOpen,
  onClose,
  isTall,
  isContentDraggable = true,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  useBackHandler(isOpen, onClose);

  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <OverlayHost>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          animationConfigs={ANIMATION}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          keyboardBehavior={isTall ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          topInset={insets.top + TOP_MARGIN}
          backdropComponent={Backdrop}
          backgroundStyle={{
            backgroundColor: palette.background,
            borderRadius: 0,
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
          }}
          handleIndicatorStyle={{ backgroundColor: palette.border, width: 40 }}
          onClose={onClose}
        >
          <SheetContext value={{ isOpen, onClose }}>{children}</SheetContext>
        </BottomSheet>
      </OverlayHost>
      {!isOpen && <TouchBlocker />}
    </View>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  // A layout effect runs before the content mounts, so it does not blur an autofocused input.
  useLayoutEffect(() => {
    if (!isMounted) return undefined;
    Keyboard.dismiss();
    if (isOpen) return undefined;
    const timer = setTimeout(() => setIsMounted(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Overlay>
      <SheetSurface {...props} />
    </Overlay>
  );
}

export function SheetHeader({ title, action }: SheetHeaderProps): ReactNode {
  const sheet = useContext(SheetContext);
  return (
    <View className="flex-row items-center gap-4">
      <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {action}
      {sheet && <IconButton icon={XIcon} label={t('common.close')} onPress={sheet.onClose} />}
    </View>
  );
}

type SheetContentProps = SheetHeaderProps & {
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The sheet measures only the scroll content, so the footer overlaps padding of its own height. */
export function SheetContent({ footer, children, ...header }: SheetContentProps): ReactNode {
  const bottomPadding = useSafeAreaInsets().bottom + 16;
  const [footerHeight, setFooterHeight] = useState(bottomPadding);
  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4" style={{ paddingBottom: footerHeight }}>
          <SheetHeader {...header} />
          {children}
        </View>
      </BottomSheetScrollView>
      {footer !== undefined && (
        <View
          className="bg-background px-4 pt-3"
          style={{ marginTop: -footerHeight, paddingBottom: bottomPadding }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </>
  );
}

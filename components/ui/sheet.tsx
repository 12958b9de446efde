import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSheetContainer } from '@/hooks/useSheetContainer';
import { IconButton } from './button';
import { DiscardChangesDialog } from './confirm-dialog';
import { Text } from './text';

const MAX_WIDTH = 560;
const MAX_HEIGHT_SHARE = 0.88;
const TALL_SNAP_POINTS = ['85%'];

export const IsInSheetContext = createContext(false);

function ClosingBackdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'collapse' }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.dismiss')}
    />
  );
}

function BlockingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <ClosingBackdrop {...props} pressBehavior="collapse" />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-card" />;
}

function SheetHandle(): ReactElement {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-muted" />;
}

interface SheetProps {
  title: string;
  onClose(): void;
  /** Beside the title. */
  action?: ReactNode;
  /** Pinned under the content. It makes the sheet tall. */
  footer?: ReactNode;
  /** A fixed height instead of the content's, for content that changes as the user types. */
  isTall?: boolean;
  /** Makes closing ask first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. Its content renders outside the screen's React context. */
export function Sheet({
  title,
  onClose,
  action,
  footer,
  isTall = Boolean(footer),
  hasUnsavedChanges,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const containerComponent = useSheetContainer(modalRef);
  const discardDialog = useDisclosure();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const requestClose = hasUnsavedChanges ? discardDialog.open : onClose;

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useAndroidBack(requestClose);

  const bottomPadding = { paddingBottom: insets.bottom + 16 };
  const header = (
    <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {action}
      <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
    </View>
  );
  const body = (
    <View className="gap-3 px-4 pb-4" style={footer ? undefined : bottomPadding}>
      {children}
    </View>
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        // Unmounting also dismisses, after an animation, when `onClose` could close a sheet opened since.
        onDismiss={() => modalRef.current && onClose()}
        stackBehavior="push"
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
        enablePanDownToClose={!hasUnsavedChanges}
        // Dragging by the handle alone leaves horizontal strips and inputs in the content to their own gestures.
        enableContentPanningGesture={false}
        enableOverDrag={false}
        // Otherwise the sheet has spare height below the screen, into which a browser scrolls on focus.
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        backdropComponent={hasUnsavedChanges ? BlockingBackdrop : ClosingBackdrop}
        containerComponent={containerComponent}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <IsInSheetContext value>
          {isTall ? (
            <View role="dialog" aria-modal aria-label={title} className="flex-1">
              {header}
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>
              {footer ? (
                <View className="gap-3 border-t border-divider px-4 pt-3" style={bottomPadding}>
                  {footer}
                </View>
              ) : null}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View role="dialog" aria-modal aria-label={title}>
                {header}
                {body}
              </View>
            </BottomSheetScrollView>
          )}
        </IsInSheetContext>
      </BottomSheetModal>
      {discardDialog.isOpen && <DiscardChangesDialog onConfirm={onClose} onClose={discardDialog.close} />}
    </>
  );
}

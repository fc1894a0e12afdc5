import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';
import { GUTTER, MAX_CONTENT_WIDTH, Radius, Spacing } from '@/shared/constants/layout';
import { SHEET_SPRING } from '@/shared/constants/motion';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { dismissKeyboard } from '@/shared/utils/keyboard';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

export const InsideBottomSheetContext = createContext(false);

export interface SheetVisibility {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and not when `isOpen` closes it. */
  onClose(): void;
}

interface BottomSheetProps extends SheetVisibility {
  /** The heading, and the dialog's accessible name. */
  title: string;
  isTitleHidden?: boolean;
  /** A height such as `80%`, for children that bring their own list. Otherwise the sheet fits and scrolls its content. */
  height?: `${number}%`;
  /** Mounted afresh each time that the sheet opens. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel="Close sheet"
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** The library's props that make a sheet look and move like the others. */
export const SHEET_APPEARANCE = {
  // An accessible container would hide its children from screen readers.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  keyboardBlurBehavior: 'restore',
  enableBlurKeyboardOnGesture: true,
  animationConfigs: SHEET_SPRING,
  backgroundComponent: Background,
  handleComponent: Handle,
} as const;

interface DialogProps extends ViewProps {
  /** A store, because the library passes no new props to the content of a closing sheet. */
  presentationStore: StoreApi<{ isPresented: boolean }>;
}

/** Ignores touches while the sheet closes, so that a double tap runs an action once. */
function Dialog({ presentationStore, style, ...props }: DialogProps): ReactElement {
  const styles = useStyles();
  const { isPresented } = useStore(presentationStore);
  return (
    <View role="dialog" aria-modal {...props} style={[style, !isPresented && styles.closing]} />
  );
}

function PresentedSheet({
  isOpen,
  onClose,
  title,
  isTitleHidden,
  height,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const [presentationStore] = useState(() => createStore(() => ({ isPresented: false })));
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    presentationStore.setState({ isPresented: true });
    // A keyboard that belongs to the screen below would cover the sheet.
    dismissKeyboard();
    modal?.present();
    return () => {
      presentationStore.setState({ isPresented: false });
      modal?.dismiss();
    };
  }, [isOpen, presentationStore]);

  const content = (
    <Dialog
      presentationStore={presentationStore}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={height ? styles.fixedContent : { paddingBottom: insets.bottom + Spacing.lg }}
    >
      {!isTitleHidden && (
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      <InsideBottomSheetContext value>{children}</InsideBottomSheetContext>
    </Dialog>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_APPEARANCE}
      stackBehavior="push"
      enableDynamicSizing={!height}
      snapPoints={height ? [height] : undefined}
      topInset={insets.top + Spacing.lg}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      onDismiss={() => presentationStore.getState().isPresented && onClose()}
    >
      {height ? content : <SheetScrollView>{content}</SheetScrollView>}
    </BottomSheetModal>
  );
}

/**
 * Renders in a portal at the root, so `children` see the app's contexts but not those of the
 * screen. Each opening is a new modal, which the closing animation of the last cannot dismiss.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const [{ wasOpen, openCount }, setOpenState] = useState({ wasOpen: false, openCount: 0 });
  if (props.isOpen !== wasOpen)
    setOpenState({ wasOpen: props.isOpen, openCount: props.isOpen ? openCount + 1 : openCount });
  return openCount === 0 ? null : <PresentedSheet key={openCount} {...props} />;
}

/** Gives a sheet's form its gutters and spacing. Rows that span the sheet go outside it. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().body}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: Spacing.md,
    borderRadius: Radius.pill,
    opacity: 0.4,
    backgroundColor: colors.controlBorder,
  },
  closing: { pointerEvents: 'none' },
  fixedContent: { flex: 1 },
  title: { paddingHorizontal: GUTTER, marginBottom: Spacing.md },
  body: { gap: Spacing.lg, paddingHorizontal: GUTTER },
}));

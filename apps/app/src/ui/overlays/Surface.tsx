import type { Wording } from '@cloud-hr/rules/text';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusFirstField, useFocusReturn } from '../desktop';
import { OnCardContext, useCardStyle } from '../layout/useCardStyle';
import { useIsWide } from '../layout/useIsWide';
import { useColors, useSay } from '../theme/Preferences';
import { space } from '../theme/tokens';

/** The edges of the button that a menu hangs from, in the window. */
export interface Anchor {
  right: number;
  top: number;
  bottom: number;
}

interface SurfaceProps {
  label: Wording;
  visible?: boolean;
  width?: number;
  /** Null while the button is being measured. */
  anchor?: Anchor | null;
  /** A press outside does not close it: for what is shown only once. */
  insistent?: boolean;
  onClose(): void;
  onDismiss?(): void;
  children: ReactNode;
}

function usePlacement(width: number, anchor?: Anchor | null): ViewStyle {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!useIsWide()) {
    return { marginTop: 'auto', paddingBottom: insets.bottom, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };
  }
  if (anchor === undefined) return { margin: 'auto', width, maxWidth: '94%', maxHeight: '94%' };
  if (anchor === null) return { opacity: 0 };
  const side = anchor.bottom < height / 2 ? { top: anchor.bottom } : { bottom: height - anchor.top };
  return { position: 'absolute', width, left: Math.max(space(2), anchor.right - width), ...side };
}

const CoverContext = createContext<(isCovered: boolean) => void>(() => undefined);

/** A browser's covered dialog loses its role but stays readable. A phone hides it by itself. */
function useCovering(visible: boolean) {
  const coverParent = use(CoverContext);
  const [isCovered, cover] = useState(false);
  useEffect(() => {
    if (!visible) return;
    coverParent(true);
    return () => coverParent(false);
  }, [visible, coverParent]);
  return { isHidden: isCovered && Platform.OS === 'web', cover };
}

/** Starts in the first field, but not on a phone, whose keyboard would cover the form before it has been read. */
function useFocusInside() {
  const isWide = useIsWide();
  const box = useRef<View>(null);
  const [isReady, setReady] = useState(false);
  // One render after it is shown, the dialog or menu underneath has let go of the focus.
  useEffect(() => {
    if (isReady) focusFirstField(box.current);
  }, [isReady]);
  useFocusReturn();
  return { box, onShow: () => setReady(isWide) };
}

/** What floats over the screen: a bottom sheet on a phone, and otherwise a centred box or a popover. */
export function Surface({
  label,
  visible = true,
  width = 260,
  anchor,
  insistent,
  onClose,
  onDismiss,
  children,
}: SurfaceProps) {
  const { scrim } = useColors();
  const { isHidden, cover } = useCovering(visible);
  const isPopover = useIsWide() && anchor !== undefined;
  const { box, onShow } = useFocusInside();
  return (
    <Modal
      transparent
      statusBarTranslucent
      visible={visible}
      aria-label={useSay()(label)}
      aria-hidden={isHidden}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: useSafeAreaInsets().top + space(4) }}>
        <View
          style={[StyleSheet.absoluteFill, !isPopover && { backgroundColor: scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={insistent ? undefined : onClose}
        />
        <View
          ref={box}
          style={[useCardStyle(), { flexShrink: 1, boxShadow: '0 12px 40px #00000033' }, usePlacement(width, anchor)]}
        >
          <OnCardContext value>
            <CoverContext value={cover}>{children}</CoverContext>
          </OnCardContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

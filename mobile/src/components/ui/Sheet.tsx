import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/app/useTheme';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}

/** `aria-modal` hides only a view's siblings from VoiceOver, and this view's sibling is the navigator. */
function ModalContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-modal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

/**
 * Open while mounted: render it as `{isOpen && <Sheet onClose={…} />}`. Its children render in a
 * portal outside the screen, so they cannot use the screen's own route hooks or context.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const navigation = useNavigation();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    // Unmounting alone leaves the sheet in its portal if it has not begun to open, or if the keyboard hides meanwhile.
    return () => sheet?.dismiss();
  }, []);

  // A notification or a link can open another screen, which the sheet would otherwise cover.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={top}
      maxDynamicContentSize={height - top - 24}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor: colors.background,
        borderRadius: 24,
        borderWidth: 1,
        borderColor: colors.border,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.borderStrong }}
      // An unmounted sheet also reports a dismissal, which must not close the sheet after it.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          // An unmounted sheet stays visible while it closes, and a second tap must not repeat its action.
          onStartShouldSetResponderCapture={() => !modal.current}
          onAccessibilityEscape={onClose}
          className="gap-4 px-5 pt-2"
          style={{ paddingBottom: Math.max(bottom, 16) + 4 }}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

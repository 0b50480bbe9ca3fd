import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {BackHandler, Platform, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../../../constants/theme';
import {useStyles} from '../../../hooks/useStyles';
import IconButton from '../IconButton';
import Text from '../Text';
import {Backdrop, Background, Handle} from './SheetChrome';
import createStyles from './style';

const MAX_HEIGHT_RATIO = 0.88;
const EXPANDED_SNAP_POINTS = [`${100 * MAX_HEIGHT_RATIO}%`];

/**
 * A bottom sheet. Its content renders outside the screen, so it cannot use the screen's navigation
 * or route; pass callbacks in.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {() => void} props.onClose Must set `isVisible` to false.
 * @param {boolean} [props.hasOwnList] The sheet is tall and `children` is a BottomSheetFlatList.
 *   Otherwise the sheet fits its content and scrolls if needed.
 */
export default function Sheet({
  isVisible,
  title,
  onClose,
  hasOwnList = false,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const sheetRef = useRef(null);
  // Stays true during the closing animation.
  const [isMounted, setIsMounted] = useState(false);
  const requestClose = useEffectEvent(() => onClose());

  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isVisible) {
      sheetRef.current?.dismiss();
      return undefined;
    }
    sheetRef.current.present();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isVisible]);

  function handleDismiss() {
    setIsMounted(false);
    if (isVisible) {
      onClose();
    }
  }

  if (!isMounted) {
    return null;
  }

  // A closing sheet must no longer hide the screen from a screen reader.
  const dialogProps = {
    role: 'dialog',
    'aria-label': title,
    'aria-modal': isVisible,
    'aria-hidden': !isVisible,
  };
  const header = (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="close"
        label="Close"
        variant="plain"
        onPress={onClose}
      />
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={!hasOwnList}
      snapPoints={hasOwnList ? EXPANDED_SNAP_POINTS : undefined}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      // A sheet that follows drags on its content takes them from sliders.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}>
      {hasOwnList ? (
        <View {...dialogProps} style={[styles.content, styles.listContent]}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            {...dialogProps}
            style={[
              styles.content,
              {paddingBottom: insets.bottom + SIZES.margin},
            ]}>
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../../../constants/theme';
import {useStyles} from '../../../hooks/useStyles';
import Glow from './Glow';
import createStyles from './style';

/**
 * The frame of every screen: background, glow, safe areas, margins and keyboard avoidance.
 * @param {object} props
 * @param {React.ReactNode} [props.header] Stays above the content.
 * @param {React.ReactNode} [props.footer] Stays below the content.
 * @param {boolean} [props.isScrollable] Pass false if the content has its own list or fills the screen.
 * @param {boolean} [props.isTab] The tab bar already covers the bottom inset.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomPadding = Math.max(bottomInset, SIZES.margin);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Glow />
      <View style={[styles.header, {paddingTop: Math.max(insets.top, 8)}]}>
        {header}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.scrollContent,
            {paddingBottom: footer ? SIZES.gap : bottomPadding},
            contentStyle,
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.content,
            !footer && {paddingBottom: bottomInset},
            contentStyle,
          ]}>
          {children}
        </View>
      )}
      {footer && (
        <View style={[styles.footer, {paddingBottom: bottomPadding}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

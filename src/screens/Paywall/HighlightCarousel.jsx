import {useEffect, useRef, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Paywall.style';

const ROTATION_INTERVAL_MS = 4000;

/**
 * Rotates through `highlights` until the user swipes or presses one.
 * @param {{highlights: import('./highlights').Highlight[]}} props
 */
export default function HighlightCarousel({highlights}) {
  const styles = useStyles(createStyles);
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isScreenActive = useIsScreenActive();
  const scrollRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [hasInteracted, setHasInteracted] = useState(false);
  const isRotating = isScreenActive && !isMotionReduced && !hasInteracted;
  const nextOffset = ((pageIndex + 1) % highlights.length) * width;

  useEffect(() => {
    if (!isRotating) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => scrollRef.current?.scrollTo({x: nextOffset}),
      ROTATION_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isRotating, nextOffset]);

  function showNextPage() {
    setHasInteracted(true);
    scrollRef.current?.scrollTo({x: nextOffset, animated: !isMotionReduced});
  }

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScrollBeginDrag={() => setHasInteracted(true)}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {highlights.map(({feature, title, detail, Illustration}, index) => (
          <View
            key={feature}
            aria-hidden={index !== pageIndex}
            style={[styles.page, {width}]}>
            <Card
              isTinted
              aria-label={`${title}. ${detail}`}
              accessibilityHint="Shows the next feature"
              onPress={showNextPage}
              style={styles.highlight}>
              <View aria-hidden style={styles.illustration}>
                <Svg
                  width="100%"
                  height="100%"
                  style={styles.drawing}
                  viewBox="0 0 300 120">
                  <Illustration />
                </Svg>
              </View>
              <Text variant="heading" isCentered>
                {title}
              </Text>
              <Text variant="detail" color="mutedText" isCentered>
                {detail}
              </Text>
            </Card>
          </View>
        ))}
      </ScrollView>
      <View aria-hidden style={styles.dots}>
        {highlights.map(({feature}, index) => (
          <View
            key={feature}
            style={[styles.dot, index === pageIndex && styles.currentDot]}
          />
        ))}
      </View>
    </View>
  );
}

import {useId} from 'react';
import {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/**
 * A rectangle with a diagonal gradient. By default it fills its Svg.
 * @param {{colors: [string, string]}} props Other props go to Rect.
 */
export default function GradientRect({
  colors: [startColor, endColor],
  ...props
}) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect
        width="100%"
        height="100%"
        {...props}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

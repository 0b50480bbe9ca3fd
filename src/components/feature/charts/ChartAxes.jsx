import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import Text from '../../common/Text';
import createStyles from './style';

function TickLabel({label, style}) {
  return (
    <Text
      variant="axis"
      color="mutedText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={style}>
      {label}
    </Text>
  );
}

/** Grid lines and labels. They are views, so they do not redraw with the chart's marks. */
export default function ChartAxes({plot, xTicks = [], yTicks = []}) {
  const styles = useStyles(createStyles);
  return (
    <>
      {yTicks.map(({value, label}) => (
        <View key={value} style={[styles.gridLine, {top: plot.getY(value)}]}>
          <TickLabel label={label} style={styles.yLabel} />
          <View style={styles.rule} />
        </View>
      ))}
      {xTicks.map(({index, label}) => (
        <TickLabel
          key={index}
          label={label}
          style={[styles.xLabel, {left: plot.getX(index), top: plot.height}]}
        />
      ))}
    </>
  );
}

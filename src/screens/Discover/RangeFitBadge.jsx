import {View} from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Discover.style';

export const RANGE_FIT_TEXT = 'Fits your range';

export default function RangeFitBadge() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.rangeFit}>
      <Icon name="check-circle" size={13} color="inTune" />
      <Text variant="caption" color="inTune" numberOfLines={1}>
        {RANGE_FIT_TEXT}
      </Text>
    </View>
  );
}

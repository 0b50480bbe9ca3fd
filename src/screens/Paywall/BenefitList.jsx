import {View} from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Paywall.style';

export default function BenefitList({highlights, isCompact}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.benefits, isCompact && styles.compactBenefits]}>
      {highlights.map(({feature, benefit}) => (
        <View key={feature} style={styles.benefit}>
          <Icon name="check-circle" size={18} color="inTune" />
          <Text style={styles.flexible}>{benefit}</Text>
        </View>
      ))}
      <Text variant="detail" color="mutedText">
        Pitch detection, tuner and metronome stay free.
      </Text>
    </View>
  );
}

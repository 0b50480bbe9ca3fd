import {View} from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './MelodyImport.style';

function AdjustmentRow({icon, iconColor, text}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.adjustment}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant="detail" style={styles.filling}>
        {text}
      </Text>
    </View>
  );
}

export default function AdjustmentList({sentences}) {
  const styles = useStyles(createStyles);
  return (
    <Card aria-live="polite" style={styles.section}>
      <Text role="heading" variant="label" color="mutedText">
        What Pitchline adjusted
      </Text>
      {sentences.length === 0 && (
        <AdjustmentRow
          icon="check"
          iconColor="inTune"
          text="Nothing. This melody fits as it is."
        />
      )}
      {sentences.map(text => (
        <AdjustmentRow
          key={text}
          icon="tune-variant"
          iconColor="accent"
          text={text}
        />
      ))}
    </Card>
  );
}

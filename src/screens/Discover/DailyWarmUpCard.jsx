import {View} from 'react-native';
import {useSelector} from 'react-redux';
import GradientFill from '../../components/common/GradientFill';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {getDailyWarmUp} from '../../domain/warmUps/getDailyWarmUp';
import {useNow} from '../../hooks/useNow';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import {useStyles} from '../../hooks/useStyles';
import {selectWarmUpSummaries} from '../../stores/slices/layers';
import createStyles from './Discover.style';

export default function DailyWarmUpCard() {
  const styles = useStyles(createStyles);
  const openPractice = useOpenPractice();
  const warmUps = useSelector(selectWarmUpSummaries);
  const vocalRange = useSelector(state => state.settings.vocalRange);
  const warmUp = getDailyWarmUp(warmUps, vocalRange, useNow());
  const minuteCount = Math.max(1, Math.round(warmUp.durationMs / 60_000));
  const detail = `${minuteCount} min · ${vocalRange ? 'Fitted to your range' : warmUp.goal}`;

  return (
    <Touchable
      aria-label={`Today’s warm-up: ${warmUp.title}, ${detail}`}
      onPress={() => openPractice(warmUp.id)}
      style={styles.dailyCard}>
      <GradientFill />
      <View style={styles.dailyText}>
        <Text variant="label" color="onAccent" style={styles.eyebrow}>
          Today’s warm-up
        </Text>
        <Text variant="figure" color="onAccent">
          {warmUp.title}
        </Text>
        <Text variant="detail" color="onAccent">
          {detail}
        </Text>
      </View>
      <View style={styles.playDisc}>
        <Icon name="play" size={30} color="button" />
      </View>
    </Touchable>
  );
}

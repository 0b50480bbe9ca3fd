import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconBadge from '../../components/common/IconBadge';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import {TIPS} from '../../domain/discover/tips';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import {useStyles} from '../../hooks/useStyles';
import {selectLayerSummary} from '../../stores/slices/layers';
import {formatTipDetail} from './formatTipDetail';
import createStyles from './Tip.style';

/** Takes the route parameter `tipId`. */
export default function TipScreen({route}) {
  const styles = useStyles(createStyles);
  const openPractice = useOpenPractice();
  const tip = TIPS.find(({id}) => id === route.params.tipId);
  const warmUp = useSelector(state => selectLayerSummary(state, tip.warmUpId));

  const footer = warmUp && (
    <Button
      icon="microphone"
      label={`Sing: ${warmUp.title}`}
      onPress={() => openPractice(tip.warmUpId)}
    />
  );

  return (
    <Screen header={<StackHeader title="Practice tip" />} footer={footer}>
      <View style={styles.topic}>
        <IconBadge icon={tip.icon} />
        <Text variant="label" color="accentText">
          {formatTipDetail(tip)}
        </Text>
      </View>
      <Text role="heading" variant="title">
        {tip.title}
      </Text>
      {tip.paragraphs.map(paragraph => (
        <Text key={paragraph} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
      <Card style={styles.steps}>
        <Text role="heading" variant="heading">
          Try this
        </Text>
        {tip.steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="label" color="accentText">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import IconBadge from '../../components/common/IconBadge';
import Text from '../../components/common/Text';
import {formatCount} from '../../domain/format/formatText';
import {useOffer} from '../../hooks/useOffer';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectEntitlement} from '../../stores/slices/entitlement';
import {describeSubscription} from './describeSubscription';
import styles from './Profile.style';

export default function SubscriptionCard({now, onManage}) {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  const {offer} = useOffer();
  const {title, detail, offlineMessage} = describeSubscription(
    entitlement,
    now,
  );

  return (
    <Card isTinted style={styles.subscription}>
      <View style={styles.line}>
        <IconBadge icon={entitlement.premium ? 'crown' : 'crown-outline'} />
        <View style={styles.flexible}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="mutedText">
            {detail}
          </Text>
        </View>
      </View>
      {offlineMessage && (
        <View style={styles.line}>
          <Icon
            name="cloud-off-outline"
            size={20}
            color="accentText"
            style={styles.offlineIcon}
          />
          <Text variant="detail" color="accentText" style={styles.flexible}>
            {offlineMessage}
          </Text>
        </View>
      )}
      {entitlement.premium ? (
        <Button
          variant="tinted"
          isCompact
          label="Manage subscription"
          onPress={onManage}
        />
      ) : (
        <Button
          isCompact
          label={
            offer?.trialDays > 0
              ? `Try Premium free for ${formatCount(offer.trialDays, 'day')}`
              : 'Get Premium'
          }
          onPress={() => navigation.navigate(ROUTE_NAME.Paywall)}
        />
      )}
    </Card>
  );
}

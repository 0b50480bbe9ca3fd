import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import Text from '../../components/common/Text';
import {useNow} from '../../hooks/useNow';
import ROUTE_NAME from '../../navigator/config/routeName';
import ProfileStats from './ProfileStats';
import SubscriptionCard from './SubscriptionCard';
import {useProfileLinks} from './useProfileLinks';

export default function ProfileScreen({navigation}) {
  const now = useNow();
  const {composeFeedback, openStorePage, openSubscriptions} = useProfileLinks();

  return (
    <Screen isTab header={<TabHeader title="Profile" />}>
      <SubscriptionCard now={now} onManage={openSubscriptions} />
      <ProfileStats now={now} />
      <ListGroup>
        <ListRow
          icon="chart-line"
          title="Progress"
          onPress={() => navigation.navigate(ROUTE_NAME.Progress)}
        />
        <ListRow
          icon="history"
          title="History"
          onPress={() => navigation.navigate(ROUTE_NAME.History)}
        />
        <ListRow
          icon="account-voice"
          title="Vocal range"
          onPress={() => navigation.navigate(ROUTE_NAME.VocalRange)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="email-outline"
          title="Your feedback matters"
          onPress={composeFeedback}
        />
        <ListRow
          icon="star-outline"
          title="See us in the store"
          onPress={openStorePage}
        />
        <ListRow
          icon="cog-outline"
          title="Settings"
          onPress={() => navigation.navigate(ROUTE_NAME.Settings)}
        />
      </ListGroup>
      <Text variant="caption" color="mutedText" isCentered>
        No account. Everything stays on this phone.
      </Text>
    </Screen>
  );
}

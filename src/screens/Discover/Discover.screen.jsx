import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';

export default function DiscoverScreen() {
  return <Screen isTab header={<TabHeader title="Discover" />} />;
}

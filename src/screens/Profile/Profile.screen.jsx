import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';

export default function ProfileScreen() {
  return <Screen isTab header={<TabHeader title="Profile" />} />;
}

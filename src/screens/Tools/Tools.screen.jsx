import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';

export default function ToolsScreen() {
  return <Screen isTab header={<TabHeader title="Tools" />} />;
}

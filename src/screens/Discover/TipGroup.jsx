import {useNavigation} from '@react-navigation/native';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import ROUTE_NAME from '../../navigator/config/routeName';
import {formatTipDetail} from './formatTipDetail';

/** @param {{tips: import('../../domain/discover/tips').Tip[]}} props */
export default function TipGroup({tips}) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      {tips.map(tip => (
        <ListRow
          key={tip.id}
          icon={tip.icon}
          title={tip.title}
          subtitle={formatTipDetail(tip)}
          onPress={() => navigation.navigate(ROUTE_NAME.Tip, {tipId: tip.id})}
        />
      ))}
    </ListGroup>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Text from '../../components/common/Text';
import {FREE_LAYER_LIMIT} from '../../constants/limits';
import ROUTE_NAME from '../../navigator/config/routeName';
import {selectMyLayers} from '../../stores/slices/layers';

/** Shows a free user how many layers are left, and opens the paywall. */
export default function FreeLayerCard() {
  const navigation = useNavigation();
  const layerCount = useSelector(state => selectMyLayers(state).length);
  const isOverLimit = layerCount > FREE_LAYER_LIMIT;

  return (
    <Card
      isTinted
      isPadded={false}
      onPress={() =>
        navigation.navigate(ROUTE_NAME.Paywall, {feature: 'layers'})
      }>
      <ListRow
        icon="crown-outline"
        title={
          isOverLimit
            ? `All ${layerCount} layers stay yours`
            : `${layerCount} of ${FREE_LAYER_LIMIT} free layers used`
        }
        subtitle={
          isOverLimit ? 'Add more with Premium' : 'Premium has no limit'
        }
        trailing={
          <Text variant="strong" color="accentText">
            Upgrade
          </Text>
        }
      />
    </Card>
  );
}

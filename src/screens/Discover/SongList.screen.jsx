import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import LayerList from '../../components/feature/layers/LayerList';
import RangeFitBadge, {RANGE_FIT_TEXT} from './RangeFitBadge';
import RangeTestCard from './RangeTestCard';
import {useCollections} from './useCollections';

/** Takes the route parameter `collectionId`. */
export default function SongListScreen({route}) {
  const {collections, hasVocalRange, fitsVocalRange} = useCollections();
  const {title, description, layers} = collections.find(
    ({id}) => id === route.params.collectionId,
  );

  const getRowProps = layer =>
    fitsVocalRange(layer)
      ? {badge: <RangeFitBadge />, badgeLabel: RANGE_FIT_TEXT}
      : {};

  return (
    <Screen isScrollable={false} header={<StackHeader title={title} />}>
      <LayerList
        layers={layers}
        getRowProps={getRowProps}
        header={<Text color="mutedText">{description}</Text>}
        footer={hasVocalRange ? null : <RangeTestCard />}
      />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import {TIPS} from '../../domain/discover/tips';
import ROUTE_NAME from '../../navigator/config/routeName';
import CollectionRow from './CollectionRow';
import DailyWarmUpCard from './DailyWarmUpCard';
import RangeTestCard from './RangeTestCard';
import Section from './Section';
import TipGroup from './TipGroup';
import {useCollections} from './useCollections';

const FEATURED_TIPS = TIPS.slice(0, 3);

export default function DiscoverScreen() {
  const navigation = useNavigation();
  const {collections, hasVocalRange, fitsVocalRange} = useCollections();

  const [firstSection, ...otherSections] = collections.map(
    ({id, title, layers}) => (
      <Section
        key={id}
        title={title}
        onSeeAll={() =>
          navigation.navigate(ROUTE_NAME.SongList, {collectionId: id})
        }>
        <CollectionRow layers={layers} fitsVocalRange={fitsVocalRange} />
      </Section>
    ),
  );

  return (
    <Screen isTab header={<TabHeader title="Discover" />}>
      <DailyWarmUpCard />
      {firstSection}
      {!hasVocalRange && <RangeTestCard />}
      <Section
        title="Practice tips"
        onSeeAll={() => navigation.navigate(ROUTE_NAME.TipList)}>
        <TipGroup tips={FEATURED_TIPS} />
      </Section>
      {otherSections}
    </Screen>
  );
}

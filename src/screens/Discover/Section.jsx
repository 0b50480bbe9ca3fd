import {View} from 'react-native';
import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Discover.style';

export default function Section({title, onSeeAll, children}) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="heading" style={styles.sectionTitle}>
          {title}
        </Text>
        <Button
          label="See all"
          aria-label={`See all: ${title}`}
          variant="plain"
          isCompact
          onPress={onSeeAll}
        />
      </View>
      {children}
    </View>
  );
}

import {View} from 'react-native';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import {FEEDBACK_ADDRESS} from '../../constants/storeListing';
import legalDocuments from '../../resource/legal.json';
import styles from './Legal.style';

const CONTACT_SECTION = {
  heading: 'Questions',
  text: `Write to ${FEEDBACK_ADDRESS}`,
};

/** Params: `{documentId}`, a key of resource/legal.json. */
export default function LegalScreen({route}) {
  const {title, summary, sections} = legalDocuments[route.params.documentId];

  return (
    <Screen header={<StackHeader title={title} />}>
      <Card isTinted>
        <Text variant="strong">{summary}</Text>
      </Card>
      {[...sections, CONTACT_SECTION].map(({heading, text}) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text selectable color="mutedText">
            {text}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {BILLING_MESSAGES} from '../../constants/billingText';
import {useOffer} from '../../hooks/useOffer';
import {useStoreListing} from '../../hooks/useStoreListing';
import {useStyles} from '../../hooks/useStyles';
import ROUTE_NAME from '../../navigator/config/routeName';
import legalDocuments from '../../resource/legal.json';
import createStyles from './Paywall.style';
import PlanCard from './PlanCard';

const NOTICE_ICONS = {
  pending: 'clock-outline',
  cancelled: 'information-outline',
  failed: 'alert-circle-outline',
  nothingToRestore: 'information-outline',
  unavailable: 'cloud-off-outline',
};

function describeRenewal(offer, storeName) {
  const renewalText = `Renews yearly unless you cancel in ${storeName} at least a day before.`;
  return offer?.trialDays > 0
    ? `Charged when the trial ends. ${renewalText}`
    : renewalText;
}

/** @param {{outcome: string | null}} props The outcome of the last purchase or restore. */
export default function PurchaseFooter({outcome, isPurchasing, onSubscribe}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const storeListing = useStoreListing();
  const {offer, isUnavailable, reload} = useOffer();
  const noticeKey = isUnavailable ? 'unavailable' : outcome;

  return (
    <>
      {noticeKey in NOTICE_ICONS && (
        <Notice
          icon={NOTICE_ICONS[noticeKey]}
          message={BILLING_MESSAGES[noticeKey]}
        />
      )}
      {isUnavailable ? (
        <Button label="Try again" onPress={reload} />
      ) : (
        <>
          <PlanCard offer={offer} />
          <Button
            label="Subscribe"
            disabled={!offer || outcome === 'pending'}
            isLoading={isPurchasing}
            onPress={onSubscribe}
          />
        </>
      )}
      <View style={styles.terms}>
        <Text variant="caption" color="mutedText" isCentered>
          {describeRenewal(offer, storeListing.name)}
        </Text>
        <View style={styles.links}>
          {Object.entries(legalDocuments).map(([documentId, {title}]) => (
            <Touchable
              key={documentId}
              role="link"
              onPress={() =>
                navigation.navigate(ROUTE_NAME.Legal, {documentId})
              }
              style={styles.link}>
              <Text variant="caption" color="mutedText" style={styles.linkText}>
                {title}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </>
  );
}

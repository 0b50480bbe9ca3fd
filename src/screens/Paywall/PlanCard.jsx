import {ActivityIndicator, View} from 'react-native';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import {useTheme} from '../../context/ThemeContext';
import {formatCount} from '../../domain/format/formatText';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './Paywall.style';

function describeBilling(offer) {
  if (!offer) {
    return 'Getting the price…';
  }
  return offer.trialDays > 0
    ? `${formatCount(offer.trialDays, 'day')} free, then billed yearly`
    : 'Billed today, then once a year';
}

/** @param {{offer: import('../../services/billing/createBillingService').Offer | null}} props Null while loading. */
export default function PlanCard({offer}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Card accessible style={styles.plan}>
      <View style={styles.flexible}>
        <Text variant="strong">Yearly</Text>
        <Text variant="detail" color="accentText">
          {describeBilling(offer)}
        </Text>
      </View>
      {offer ? (
        <Text variant="figure">{offer.displayPrice}</Text>
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
    </Card>
  );
}

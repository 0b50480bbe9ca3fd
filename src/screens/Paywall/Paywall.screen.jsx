import {useWindowDimensions} from 'react-native';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import BenefitList from './BenefitList';
import HighlightCarousel from './HighlightCarousel';
import {orderHighlights} from './highlights';
import PurchaseFooter from './PurchaseFooter';
import {useCloseWhenPremium} from './useCloseWhenPremium';
import {usePaywallActions} from './usePaywallActions';

// In a shorter window the title moves to the header, so that the benefits stay in view.
const MIN_REGULAR_HEIGHT = 740;
// Per unit of fontScale. In a shorter window the footer would leave no room, so it scrolls too.
const MIN_FIXED_FOOTER_HEIGHT = 480;

/** Params: `{feature}`, the premium feature that was pressed, or none. */
export default function PaywallScreen({route}) {
  const {height, fontScale} = useWindowDimensions();
  const actions = usePaywallActions();
  useCloseWhenPremium();
  const highlights = orderHighlights(route.params?.feature);
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const isFooterFixed = height >= MIN_FIXED_FOOTER_HEIGHT * fontScale;

  const footer = (
    <PurchaseFooter
      outcome={actions.outcome}
      isPurchasing={actions.isPurchasing}
      onSubscribe={actions.purchaseYearly}
    />
  );

  return (
    <Screen
      header={
        <StackHeader isModal title={isCompact ? 'Premium' : undefined}>
          <Button
            variant="plain"
            isCompact
            label={actions.isRestoring ? '' : 'Restore'}
            aria-label="Restore"
            isLoading={actions.isRestoring}
            onPress={actions.restorePurchases}
          />
        </StackHeader>
      }
      footer={isFooterFixed && footer}>
      {!isCompact && (
        <Text role="heading" variant="title" isCentered>
          Pitchline Premium
        </Text>
      )}
      <HighlightCarousel key={highlights[0].feature} highlights={highlights} />
      <BenefitList highlights={highlights} isCompact={isCompact} />
      {!isFooterFixed && footer}
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {FREE_LAYER_LIMIT} from '../constants/limits';
import ROUTE_NAME from '../navigator/config/routeName';
import {selectIsPremium} from '../stores/slices/entitlement';
import {selectMyLayers} from '../stores/slices/layers';

/** @typedef {'layers' | 'sharing' | 'wavExport' | 'progress' | 'meterHistory'} PremiumFeature */

/**
 * The one gate for premium features.
 * @returns {{
 *   isPremium: boolean,
 *   runPremiumAction: (feature: PremiumFeature, action: () => void) => void,
 *   runLayerCreation: (action: () => void) => void,
 * }} Each function runs `action` at once if it is allowed, and otherwise opens the paywall.
 */
export function usePremiumGate() {
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);
  const isUnderLayerLimit = useSelector(
    state => selectMyLayers(state).length < FREE_LAYER_LIMIT,
  );

  function runPremiumAction(feature, action) {
    if (isPremium) {
      action();
    } else {
      navigation.navigate(ROUTE_NAME.Paywall, {feature});
    }
  }

  function runLayerCreation(action) {
    if (isUnderLayerLimit) {
      action();
    } else {
      runPremiumAction('layers', action);
    }
  }

  return {isPremium, runPremiumAction, runLayerCreation};
}

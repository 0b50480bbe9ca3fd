import {useNavigation} from '@react-navigation/native';
import {useSelector, useStore} from 'react-redux';
import {FREE_LAYER_LIMIT} from '../constants/limits';
import {usePendingAction} from '../context/PendingActionContext';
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
 * }} Each function runs `action` at once if it is allowed, and otherwise opens the paywall
 *   and runs `action` after a purchase or a restore.
 */
export function usePremiumGate() {
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);
  const {holdAction} = usePendingAction();
  // The functions read the current state, because a continued action can call them again.
  const store = useStore();

  function runPremiumAction(feature, action) {
    if (selectIsPremium(store.getState())) {
      action();
    } else {
      holdAction(action);
      navigation.navigate(ROUTE_NAME.Paywall, {feature});
    }
  }

  function runLayerCreation(action) {
    if (selectMyLayers(store.getState()).length < FREE_LAYER_LIMIT) {
      action();
    } else {
      runPremiumAction('layers', action);
    }
  }

  return {isPremium, runPremiumAction, runLayerCreation};
}

import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {usePendingAction} from '../../context/PendingActionContext';
import {useServices} from '../../context/ServicesContext';
import {selectIsPremium} from '../../stores/slices/entitlement';

/** Closes the paywall once the user is premium, and then runs the action that opened it. */
export function useCloseWhenPremium() {
  const navigation = useNavigation();
  const store = useStore();
  const {haptics} = useServices();
  const {takeAction} = usePendingAction();
  const isFocused = useIsFocused();
  const isPremium = useSelector(selectIsPremium);

  useEffect(() => {
    if (isPremium && isFocused) {
      haptics.trigger('success');
      showToast('Premium is unlocked. Enjoy!', 'success');
      navigation.goBack();
    }
  }, [haptics, isFocused, isPremium, navigation]);

  // The action runs on unmount, when the screen that started it is in front again.
  useEffect(
    () => () => {
      const action = takeAction();
      if (selectIsPremium(store.getState())) {
        action?.();
      }
    },
    [store, takeAction],
  );
}

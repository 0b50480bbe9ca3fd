import {ActivityIndicator} from 'react-native';
import ListRow from '../../components/common/ListRow';
import {showToast} from '../../components/common/Toast/showToast';
import {BILLING_MESSAGES} from '../../constants/billingText';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';

const TOAST_TYPES = {
  restored: 'success',
  nothingToRestore: 'info',
  unavailable: 'error',
};

export default function RestoreRow() {
  const {colors} = useTheme();
  const {billingService} = useServices();
  const [restorePurchases, isRestoring] = useExclusiveAction(async () => {
    const outcome = await billingService.restore();
    showToast(BILLING_MESSAGES[outcome], TOAST_TYPES[outcome]);
  });

  return (
    <ListRow
      icon="restore"
      title="Restore purchases"
      aria-busy={isRestoring}
      trailing={
        isRestoring ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : null
      }
      onPress={restorePurchases}
    />
  );
}

import {useDispatch} from 'react-redux';
import {useConfirm} from '../../../context/ConfirmContext';
import {formatCount} from '../../../domain/format/formatText';
import {deleteSessions} from '../../../stores/slices/sessions/thunks';
import {showToast} from '../../common/Toast/showToast';

/** @returns {(sessionIds: string[], onConfirm?: () => void) => Promise<void>} Asks, deletes and reports. */
export function useDeleteSessions() {
  const dispatch = useDispatch();
  const confirm = useConfirm();

  return async function confirmAndDelete(sessionIds, onConfirm) {
    const isSingle = sessionIds.length === 1;
    const subject = formatCount(sessionIds.length, 'take');
    const isConfirmed = await confirm({
      title: isSingle ? 'Delete this take?' : `Delete ${subject}?`,
      message: `${isSingle ? 'Its recording is' : 'Their recordings are'} removed from this phone. Your Progress stays as it is.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onConfirm?.();
    await dispatch(deleteSessions(sessionIds)).then(
      () =>
        showToast(isSingle ? 'Take deleted' : `${subject} deleted`, 'success'),
      () => showToast('That could not be deleted. Please try again.', 'error'),
    );
  };
}

import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';
import {useConfirm} from '../../context/ConfirmContext';

const ERROR_TEXT = {
  storageReadFailed: {
    title: 'Your data did not load',
    message:
      'Nothing has been lost or changed. Try again, and restart your phone if it keeps happening.',
  },
  storageNewerVersion: {
    title: 'Update Pitchline',
    message:
      'Your data was saved by a newer version. Update the app from the store to open it. Nothing has been changed.',
  },
  storageCorrupt: {
    title: 'Some data is damaged',
    message:
      'Pitchline could not read part of what it saved. Nothing has been changed.',
  },
};

/** Shown until the stored state has loaded, and in place of the app if it cannot. */
export default function LaunchScreen({error, onRetry, onQuarantine}) {
  const confirm = useConfirm();

  async function handleContinue() {
    const isConfirmed = await confirm({
      title: 'Continue without it?',
      message:
        'The damaged part is set aside and starts empty. Your recordings and everything else stay.',
      confirmLabel: 'Continue',
    });
    if (isConfirmed) {
      onQuarantine();
    }
  }

  return (
    <Screen>
      {error ? (
        <EmptyState
          icon="database-alert-outline"
          {...(ERROR_TEXT[error.code] ?? ERROR_TEXT.storageReadFailed)}>
          <Button label="Try again" onPress={onRetry} />
          {error.code === 'storageCorrupt' && (
            <Button
              variant="plain"
              isCompact
              label="Continue without it"
              onPress={handleContinue}
            />
          )}
        </EmptyState>
      ) : (
        <LoadingState message="Opening Pitchline…" />
      )}
    </Screen>
  );
}

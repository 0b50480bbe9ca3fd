import {useMicrophonePermission} from '../../../../hooks/useMicrophonePermission';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';

/**
 * Shows `children` once the microphone is allowed, and until then an explanation with the way on.
 * @param {{purpose: string}} props Completes "Pitchline needs the microphone to ...".
 */
export default function MicrophoneGate({purpose, children}) {
  const {status, canRequest, requestPermission, openSettings} =
    useMicrophonePermission();
  const message = `Pitchline needs the microphone to ${purpose}. What it hears never leaves this phone.`;

  if (status === 'granted') {
    return children;
  }
  if (status === 'undetermined') {
    return (
      <EmptyState
        icon="microphone"
        title="Let Pitchline listen"
        message={message}>
        <Button label="Allow microphone" onPress={requestPermission} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="microphone-off"
      title="The microphone is off"
      message={message}>
      <Button label="Open Settings" onPress={openSettings} />
      {canRequest && (
        <Button
          variant="plain"
          isCompact
          label="Ask me again"
          onPress={requestPermission}
        />
      )}
    </EmptyState>
  );
}

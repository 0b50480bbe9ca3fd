import Text from '../../components/common/Text';
import {useObservable} from '../../hooks/useObservable';

function getFeedback({note, isTooQuiet}, advice) {
  if (note && note.heldFraction < 1) {
    return 'Keep holding…';
  }
  return advice ?? (isTooQuiet ? 'Move closer and sing out' : 'Listening…');
}

/** What the singer should do next. `advice` applies once a note has been held. */
export default function HoldFeedback({liveInput, advice}) {
  const feedback = useObservable(liveInput, input =>
    getFeedback(input, advice),
  );
  return (
    <Text aria-live="polite" variant="strong" isCentered>
      {feedback}
    </Text>
  );
}

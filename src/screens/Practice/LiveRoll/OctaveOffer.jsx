import {useSelector} from 'react-redux';
import Notice from '../../../components/common/Notice';
import {describeOctaveShift} from '../../../domain/coaching/describeOctaveShift';
import {selectSessions} from '../../../stores/slices/sessions';

/** Offers to move the melody if the last session of this layer, in this key, was octaves away from it. */
export default function OctaveOffer({
  layerId,
  options: {setup, setTransposition},
}) {
  const lastSession = useSelector(state =>
    selectSessions(state).find(session => session.layerId === layerId),
  );
  const shiftSemitones =
    lastSession?.transposeSemitones === setup.transposeSemitones
      ? lastSession.octaveShiftSemitones
      : 0;
  if (shiftSemitones === 0) {
    return null;
  }
  return (
    <Notice
      icon="swap-vertical"
      message={`Last time you sang ${describeOctaveShift(shiftSemitones)}.`}
      actionLabel="Move melody"
      onAction={() =>
        setTransposition(setup.transposeSemitones + shiftSemitones)
      }
    />
  );
}

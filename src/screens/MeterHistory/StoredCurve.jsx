import {useDispatch} from 'react-redux';
import LoadingState from '../../components/common/LoadingState';
import Notice from '../../components/common/Notice';
import ReadingCurve from '../../components/feature/meter/ReadingCurve';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {loadLevelCurve} from '../../stores/slices/levelReadings/thunks';

export default function StoredCurve({readingId}) {
  const dispatch = useDispatch();
  const {
    value: curve,
    error,
    reload,
  } = useAsyncValue(readingId, () => dispatch(loadLevelCurve(readingId)));

  if (error) {
    return (
      <Notice
        icon="alert-outline"
        message="The curve of this reading did not load."
        actionLabel="Try again"
        onAction={reload}
      />
    );
  }
  return curve ? (
    <ReadingCurve curve={curve} />
  ) : (
    <LoadingState message="Loading the curve" />
  );
}

import LevelStats from '../../components/feature/meter/LevelStats';
import {useObservable} from '../../hooks/useObservable';

/** Selecting a whole number renders the tiles only when a displayed figure changes. */
function useWholeDb(summary, fieldName) {
  return useObservable(summary, value => value && Math.round(value[fieldName]));
}

export default function LiveStats({summary}) {
  const minDb = useWholeDb(summary, 'minDb');
  const avgDb = useWholeDb(summary, 'avgDb');
  const maxDb = useWholeDb(summary, 'maxDb');
  return <LevelStats minDb={minDb} avgDb={avgDb} maxDb={maxDb} />;
}

import StatRow from '../../common/StatRow';

const createStat = (label, levelDb) =>
  levelDb === null
    ? {label, value: '–'}
    : {label, value: Math.round(levelDb), unit: 'dB'};

/** The three figures of a reading. A missing figure is shown as a dash. */
export default function LevelStats({minDb = null, avgDb = null, maxDb = null}) {
  return (
    <StatRow
      stats={[
        createStat('Min', minDb),
        createStat('Average', avgDb),
        createStat('Max', maxDb),
      ]}
    />
  );
}

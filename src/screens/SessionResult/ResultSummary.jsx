import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '../../components/common/Icon';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import StatRow from '../../components/common/StatRow';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import AccuracyRing from '../../components/feature/sessions/AccuracyRing';
import {describeAccuracy} from '../../components/feature/sessions/sessionText';
import {assessCoverage} from '../../domain/coaching/assessCoverage';
import {compareWithEarlier} from '../../domain/coaching/compareWithEarlier';
import {diagnoseSession} from '../../domain/coaching/diagnoseSession';
import {useStyles} from '../../hooks/useStyles';
import {selectSessions} from '../../stores/slices/sessions';
import {
  describeChange,
  describeIneligibility,
  getAdvice,
  getHeadline,
} from './coachingText';
import {listExplanations} from './resultText';
import createStyles from './SessionResult.style';

function listStats(session, missedOnsetCount) {
  const {vibratoRateHz, vibratoExtentCents, meanOnsetMs} = session;
  const vibrato =
    vibratoRateHz === null
      ? {value: 'None'}
      : {
          value: vibratoRateHz.toFixed(1),
          unit: `Hz ±${Math.round(vibratoExtentCents)}¢`,
        };
  const onset =
    meanOnsetMs === null
      ? {value: '–'}
      : {value: Math.round(meanOnsetMs), unit: 'ms'};
  const notesHit =
    session.noteCount === 0
      ? {value: '–'}
      : {value: session.hitNoteCount, unit: `of ${session.noteCount}`};
  return [
    {label: 'Vibrato', ...vibrato},
    {
      label: 'Onset',
      ...onset,
      detail: missedOnsetCount > 0 ? `${missedOnsetCount} missed` : null,
    },
    {label: 'Notes hit', ...notesHit},
  ];
}

function Change({changePct}) {
  const styles = useStyles(createStyles);
  const color = changePct > 0 ? 'inTune' : 'mutedText';
  return (
    <View style={styles.change}>
      {changePct !== 0 && (
        <Icon
          name={changePct > 0 ? 'trending-up' : 'trending-down'}
          size={16}
          color={color}
        />
      )}
      <Text variant="label" color={color}>
        {describeChange(changePct)}
      </Text>
    </View>
  );
}

/** The accuracy ring, the headline with its advice, and the three figures. A tap explains them. */
export default function ResultSummary({session, analysis}) {
  const styles = useStyles(createStyles);
  const [isExplaining, setIsExplaining] = useState(false);
  const comparison = compareWithEarlier(session, useSelector(selectSessions));
  const changePct = comparison?.changePct ?? null;
  const noteScores = analysis?.score.noteScores ?? [];
  const coverage = assessCoverage(session, noteScores);
  const hasMelody = session.layerId !== null;
  const diagnosis = hasMelody ? diagnoseSession(noteScores) : null;
  const coaching = {coverage, comparison, diagnosis};
  const isIneligible =
    hasMelody &&
    comparison === null &&
    session.octaveShiftSemitones === 0 &&
    coverage.level === 'sufficient';
  const missedOnsetCount =
    session.scoredFrameCount > 0 ? (analysis?.score.missedOnsetCount ?? 0) : 0;
  const explain = () => setIsExplaining(true);

  return (
    <>
      <View style={styles.hero}>
        <Touchable aria-label={describeAccuracy(session)} onPress={explain}>
          <AccuracyRing
            session={session}
            size={104}
            strokeWidth={9}
            textVariant="title"
            isAnimated
          />
        </Touchable>
        <View style={styles.heroText}>
          <Text role="heading" variant="heading">
            {getHeadline(session, coaching)}
          </Text>
          <Text variant="detail" color="mutedText">
            {getAdvice(session, coaching, analysis?.snapshot)}
          </Text>
          {changePct !== null && <Change changePct={changePct} />}
          {isIneligible && (
            <Text variant="caption" color="accentText">
              {describeIneligibility(session)}
            </Text>
          )}
        </View>
      </View>
      <StatRow
        stats={listStats(session, missedOnsetCount).map(stat => ({
          ...stat,
          onPress: explain,
        }))}
      />
      <Sheet
        isVisible={isExplaining}
        title="What the figures mean"
        onClose={() => setIsExplaining(false)}>
        <ListGroup>
          {listExplanations(session, missedOnsetCount).map(explanation => (
            <ListRow key={explanation.title} {...explanation} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

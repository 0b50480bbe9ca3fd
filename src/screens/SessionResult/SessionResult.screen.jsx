import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import ListCell from '../../components/common/ListCell';
import ListRow from '../../components/common/ListRow';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';
import SectionLabel from '../../components/common/SectionLabel';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import {getSessionTitle} from '../../components/feature/sessions/sessionText';
import {getNoteEndMs} from '../../domain/layers/layerRules';
import {useStyles} from '../../hooks/useStyles';
import {selectSession} from '../../stores/slices/sessions';
import NoteRow from './NoteRow';
import PlaybackCard from './PlaybackCard';
import ResultNotices from './ResultNotices';
import ResultSummary from './ResultSummary';
import {describeConditions} from './resultText';
import createStyles from './SessionResult.style';
import {useRecordingPlayer} from './useRecordingPlayer';
import {useResultActions} from './useResultActions';
import {useSessionDetails} from './useSessionDetails';

// A tapped note plays with a little of what surrounds it.
const NOTE_CONTEXT_MS = 250;

const getNoteKey = note => String(note.startMs);

function NextStep({actions: {practisePhrase, createLayer}}) {
  if (!practisePhrase && !createLayer) {
    return null;
  }
  const row = practisePhrase
    ? {
        icon: 'repeat',
        title: 'Practise the hard part',
        subtitle: 'Loop your weakest phrase, slower',
      }
    : {
        icon: 'playlist-music',
        title: 'Make a layer from this take',
        subtitle: 'Turn what you sang into notes',
      };
  return (
    <Card isTinted isPadded={false}>
      <ListRow
        {...row}
        aria-label={row.title}
        onPress={practisePhrase ?? createLayer}
      />
    </Card>
  );
}

function Result({session}) {
  const styles = useStyles(createStyles);
  const details = useSessionDetails(session);
  const {analysis, audio, isLoading} = details;
  const actions = useResultActions(session, details);
  const player = useRecordingPlayer(audio, analysis?.snapshot.latencyMs ?? 0);
  const notes =
    session.scoredFrameCount > 0 ? (analysis?.score.noteScores ?? []) : [];
  const playNote = note =>
    player.play(
      note.startMs - NOTE_CONTEXT_MS,
      getNoteEndMs(note) + NOTE_CONTEXT_MS,
    );

  const header = (
    <StackHeader title={getSessionTitle(session)}>
      <IconButton
        icon="trash-can-outline"
        label="Delete take"
        onPress={actions.deleteSession}
      />
    </StackHeader>
  );

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={actions.isPremium ? 'export-variant' : 'crown-outline'}
        iconColor="accent"
        label="Export WAV"
        disabled={!actions.exportWav}
        isLoading={actions.isExporting}
        onPress={actions.exportWav}
        style={styles.action}
      />
      <Button
        label="Sing again"
        onPress={actions.singAgain}
        style={styles.action}
      />
    </View>
  );

  const overview = (
    <View style={styles.overview}>
      <ResultSummary session={session} analysis={analysis} />
      <ResultNotices session={session} details={details} />
      {(analysis || audio) && (
        <PlaybackCard
          analysis={analysis}
          audio={audio}
          durationMs={session.durationMs}
          player={player}
        />
      )}
      <NextStep actions={actions} />
      {notes.length > 0 && (
        <View style={styles.notesHeading}>
          <SectionLabel>Note by note</SectionLabel>
          <Text variant="caption" color="mutedText" style={styles.conditions}>
            {describeConditions(analysis.snapshot)}
          </Text>
        </View>
      )}
    </View>
  );

  const renderNote = ({item, index}) => (
    <ListCell isFirst={index === 0} isLast={index === notes.length - 1}>
      <NoteRow note={item} time={player.playhead.time} onPress={playNote} />
    </ListCell>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {isLoading ? (
        <LoadingState message="Opening your take…" />
      ) : (
        <FlashList
          data={notes}
          renderItem={renderNote}
          keyExtractor={getNoteKey}
          ListHeaderComponent={overview}
          showsVerticalScrollIndicator={false}
        />
      )}
    </Screen>
  );
}

export default function SessionResultScreen({route}) {
  const session = useSelector(state =>
    selectSession(state, route.params.sessionId),
  );
  if (session) {
    return <Result key={session.id} session={session} />;
  }
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="trash-can-outline"
        title="Take deleted"
        message="Your other takes are in History."
      />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {showToast} from '../../components/common/Toast/showToast';
import {getSessionTitle} from '../../components/feature/sessions/sessionText';
import {useDeleteSessions} from '../../components/feature/sessions/useDeleteSessions';
import {useServices} from '../../context/ServicesContext';
import {findLowestAccuracyPhrase} from '../../domain/coaching/findLowestAccuracyPhrase';
import {formatCount} from '../../domain/format/formatText';
import {createTranscribedDraft} from '../../domain/layers/createTranscribedDraft';
import {LAYER_LIMITS} from '../../domain/layers/layerRules';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import ROUTE_NAME from '../../navigator/config/routeName';
import {exportRecording} from '../../services/sessions/exportRecording';
import {readFrames} from '../../services/sessions/sessionFiles';
import {selectLayerSummary} from '../../stores/slices/layers';

const TRANSCRIPTION_PROBLEMS = {
  noNotes:
    'No clear notes were found in this take. Sing slowly, on “la”, and hold each note.',
  tooManyNotes: `This take has more than ${formatCount(LAYER_LIMITS.maxNoteCount, 'note')}, the most a layer can hold. Record a shorter one.`,
};

function showExportError({code}) {
  showToast(
    code === 'diskFull'
      ? 'There is not enough space to export this recording. Free up some space and try again.'
      : 'This recording could not be exported. Please try again.',
    'error',
  );
}

/** What can be done with a result. An action that does not apply to it is null. */
export function useResultActions(session, {analysis, audio}) {
  const services = useServices();
  const navigation = useNavigation();
  const openPractice = useOpenPractice();
  const confirmAndDelete = useDeleteSessions();
  const {isPremium, runPremiumAction, runLayerCreation} = usePremiumGate();
  const hasLayer = useSelector(
    state => selectLayerSummary(state, session.layerId) !== undefined,
  );
  const snapshot = analysis?.snapshot;
  const isFreeMode = session.layerId === null;

  const [exportWav, isExporting] = useExclusiveAction(() =>
    exportRecording(services, {
      filePath: audio?.filePath,
      title: getSessionTitle(session),
      startedAt: session.startedAt,
    }).catch(showExportError),
  );

  const [openTranscription] = useExclusiveAction(async () => {
    const frames = await readFrames(services.files, session.id).catch(() => []);
    const {draft, problem} = createTranscribedDraft(frames, {
      a4Hz: snapshot?.a4Hz,
    });
    if (problem) {
      showToast(TRANSCRIPTION_PROBLEMS[problem], 'error');
    } else {
      navigation.navigate(ROUTE_NAME.LayerEditor, {draft});
    }
  });

  const [deleteSession] = useExclusiveAction(() =>
    confirmAndDelete([session.id], navigation.goBack),
  );

  function singAgain() {
    if (!isFreeMode && !hasLayer) {
      showToast('That song is no longer in your Library.');
    }
    const setup = snapshot && {
      startMs: snapshot.startMs,
      loop: snapshot.loop,
      speedPct: snapshot.speedPct,
    };
    openPractice(hasLayer ? session.layerId : null, setup);
  }

  const canCoach =
    analysis !== null && hasLayer && session.octaveShiftSemitones === 0;
  const phraseSetup = canCoach
    ? findLowestAccuracyPhrase(snapshot, analysis.score.noteScores)
    : null;
  const canTranscribe =
    analysis !== null && isFreeMode && session.scoredFrameCount > 0;

  return {
    isPremium,
    isExporting,
    singAgain,
    deleteSession,
    exportWav: audio && (() => runPremiumAction('wavExport', exportWav)),
    practisePhrase:
      phraseSetup && (() => openPractice(session.layerId, {...phraseSetup})),
    createLayer: canTranscribe
      ? () => runLayerCreation(openTranscription)
      : null,
  };
}

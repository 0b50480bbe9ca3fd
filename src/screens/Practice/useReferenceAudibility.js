import {useState} from 'react';
import {showToast} from '../../components/common/Toast/showToast';
import {useConfirm} from '../../context/ConfirmContext';
import {useOutputRoute} from '../../hooks/useOutputRoute';

/**
 * Decides whether the melody plays while recording. From a speaker the microphone would score it as
 * the singer, and only a wired connection proves that the output is headphones.
 */
export function useReferenceAudibility() {
  const outputRoute = useOutputRoute();
  const confirm = useConfirm();
  const [choice, setChoice] = useState({
    outputRoute,
    isAudible: outputRoute === 'wired',
  });

  if (choice.outputRoute !== outputRoute) {
    setChoice({outputRoute, isAudible: outputRoute === 'wired'});
  }

  const confirmHeadphones = () =>
    confirm({
      title: 'Are you wearing headphones?',
      message:
        'The guide plays the melody while you sing. From a speaker, Pitchline would score it as your voice.',
      confirmLabel: 'Yes, headphones',
      cancelLabel: 'No, a speaker',
    });

  async function toggleAudibility() {
    if (outputRoute === 'speaker') {
      showToast(
        'Connect headphones to hear the melody while you sing. From the speaker it would be scored as your voice.',
      );
      return;
    }
    const isAudible =
      !choice.isAudible &&
      (outputRoute === 'wired' || (await confirmHeadphones()));
    setChoice({outputRoute, isAudible});
  }

  return {
    isAudible: choice.isAudible,
    needsHeadphones: outputRoute === 'speaker',
    toggleAudibility,
  };
}

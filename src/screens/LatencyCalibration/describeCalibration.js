import {COUNT_IN_CLICK_COUNT} from '../../domain/latency/calibrationClicks';

const FAILURE_TEXTS = {
  tooFewClaps: {
    title: 'Too few claps heard',
    message: 'Clap once on every low click, close to the phone.',
  },
  tooNoisy: {
    title: 'Too many other sounds',
    message: 'Find a quieter spot, and clap only once on each click.',
  },
  inconsistent: {
    title: 'Your claps were uneven',
    message: 'Feel the beat during the high clicks, then keep it steady.',
  },
  outOfRange: {
    title: 'Your claps missed the clicks',
    message: 'Clap right on each click, not between them.',
  },
  interrupted: {
    title: 'The test was interrupted',
    message: 'Stay on this screen with the same headphones or speaker.',
  },
  microphoneFailed: {
    title: 'The microphone is not responding',
    message: 'Another app may be using it.',
  },
};

function describeRun(playedClickCount) {
  if (playedClickCount > COUNT_IN_CLICK_COUNT) {
    return {
      figure: playedClickCount - COUNT_IN_CLICK_COUNT,
      title: 'Clap on each click',
      message: 'Follow what you hear, not the screen.',
    };
  }
  return {
    icon: playedClickCount === 0 ? 'ear-hearing' : undefined,
    figure: playedClickCount,
    title: 'Get ready',
    message: 'Start clapping after the four high clicks.',
  };
}

/** @returns {{icon?: string, figure?: number, color: string, title: string, message: string}} */
export function describeCalibration({isRunning, playedClickCount, result}) {
  if (isRunning) {
    return {...describeRun(playedClickCount), color: 'accent'};
  }
  if (result === null) {
    return {
      icon: 'hand-clap',
      color: 'accent',
      title: 'Clap with eight clicks',
      message:
        'Sound takes a moment to leave and enter your phone. Measure it, so that your timing is scored fairly. Four high clicks count you in.',
    };
  }
  if (result.failure) {
    const {title, message} = FAILURE_TEXTS[result.failure];
    return {
      icon: 'alert-circle-outline',
      color: 'offPitch',
      title,
      message: `${message} Your delay has not changed.`,
    };
  }
  return {
    icon: 'check',
    color: 'inTune',
    title: `Delay set to ${result.latencyMs} ms`,
    message: 'Your next recording will allow for it.',
  };
}

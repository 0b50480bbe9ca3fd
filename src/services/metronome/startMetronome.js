import {createClickTimeline} from '../../domain/metronome/createClickTimeline';
import {synthesizeClick} from '../../domain/metronome/synthesizeClick';
import {createSamplePlayer} from '../audio/createSamplePlayer';

const TIMER_INTERVAL_MS = 15;
const LOOK_AHEAD_S = 0.1;
// Under LOOK_AHEAD_S, so that the first click is scheduled before the screen renders again.
const START_DELAY_S = 0.08;
// A source that starts inside the block being rendered would play late.
const MIN_LEAD_S = 0.003;

/**
 * Plays the metronome by scheduling its clicks ahead on the audio clock. Clicks that a stalled
 * timer has missed are dropped.
 * @param {AudioContext} context
 * @param {object} options
 * @param {() => import('../../domain/metronome/metronomeSetup').MetronomeSetup} options.getSetup
 * @param {(click: import('../../domain/metronome/createClickTimeline').Click) => void} options.onClick
 *   Called when a click is heard. After a stall it is called for the latest click only.
 * @param {number} [options.outputLatencyMs] The delay of `onClick` after the scheduled time.
 * @returns {() => void} The function that stops it.
 */
export function startMetronome(
  context,
  {getSetup, onClick, outputLatencyMs = 0},
) {
  const player = createSamplePlayer(context, {
    accent: synthesizeClick('accent'),
    beat: synthesizeClick('beat'),
    subdivision: synthesizeClick('subdivision'),
  });
  const timeline = createClickTimeline(context.currentTime + START_DELAY_S);
  const pendingClicks = [];

  function scheduleClicks() {
    const untilS = context.currentTime + LOOK_AHEAD_S;
    for (const click of timeline.takeClicks(getSetup(), untilS)) {
      if (click.timeS >= context.currentTime + MIN_LEAD_S) {
        player.play(click.kind, click.timeS);
      }
      pendingClicks.push(click);
    }
  }

  function reportHeardClick() {
    const heardTimeS = context.currentTime - outputLatencyMs / 1000;
    let heardClick = null;
    while (pendingClicks.length > 0 && pendingClicks[0].timeS <= heardTimeS) {
      heardClick = pendingClicks.shift();
    }
    if (heardClick) {
      onClick(heardClick);
    }
  }

  scheduleClicks();
  const intervalId = setInterval(() => {
    scheduleClicks();
    reportHeardClick();
  }, TIMER_INTERVAL_MS);

  return function stopMetronome() {
    clearInterval(intervalId);
    player.stopAll();
  };
}

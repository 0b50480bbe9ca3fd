import tips from '../../resource/tips.json';

/**
 * @typedef {object} Tip
 * @property {string} id
 * @property {string} title
 * @property {string} topic
 * @property {string} icon
 * @property {string[]} paragraphs
 * @property {string[]} steps
 * @property {string} [warmUpId] The layer id of a warm-up that exercises the tip.
 */

const WORDS_PER_MINUTE = 200;

/** @type {Tip[]} */
export const TIPS = tips;

/** @param {Tip} tip */
export function estimateReadingMinutes({paragraphs, steps}) {
  const wordCount = [...paragraphs, ...steps].join(' ').split(' ').length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

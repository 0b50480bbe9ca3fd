import {estimateReadingMinutes} from '../../domain/discover/tips';

/** Returns "Breath · 1 min read". */
export function formatTipDetail(tip) {
  return `${tip.topic} · ${estimateReadingMinutes(tip)} min read`;
}

import {findChild, listChildren, readText} from './xmlElements';

// What notation programs fill in for a new score.
const PLACEHOLDER = /^(untitled( score)?|title|composer( \/ arranger)?)$/i;

const selectName = candidates =>
  candidates.find(text => text && !PLACEHOLDER.test(text)) ?? '';

function readCredit(score, type) {
  const credit = listChildren(score, 'credit').find(
    element => readText(element, 'credit-type') === type,
  );
  return readText(credit, 'credit-words');
}

/** @returns {{title: string, author: string, partNames: Map<string, string>}} `partNames` is by part id. */
export function readScoreNames(score) {
  const composer = listChildren(
    findChild(score, 'identification'),
    'creator',
  ).find(creator => creator.attributes.type === 'composer');
  const parts = listChildren(findChild(score, 'part-list'), 'score-part');
  return {
    // The work is the collection where there is a movement title.
    title: selectName([
      readText(score, 'movement-title'),
      readText(findChild(score, 'work'), 'work-title'),
      readCredit(score, 'title'),
    ]),
    author: selectName([composer?.text, readCredit(score, 'composer')]),
    partNames: new Map(
      parts.map(part => [part.attributes.id, readText(part, 'part-name')]),
    ),
  };
}

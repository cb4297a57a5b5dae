import {modifierText} from '../../localization/ordering.js';

// A selection is a list of option ids, with an id repeated for each time that it is picked.

/** The groups that a product offers. It may still name one that was deleted. */
export const groupsOf = (product, getGroup) =>
  product.modifierGroupIds
    .map(id => getGroup(id))
    .filter(group => group && !group.deleted);

const picksIn = (group, optionIds) =>
  optionIds.filter(id => group.options.some(option => option.id === id));

export const isFull = (group, optionIds) =>
  picksIn(group, optionIds).length >= group.max;

export const isMet = (group, optionIds) =>
  picksIn(group, optionIds).length >= group.min;

export function ruleText({min, max}) {
  if (min === 0) {
    return modifierText.upTo(max);
  }
  return min === max
    ? modifierText.exactly(min)
    : modifierText.between(min, max);
}

export function withoutPick(optionIds, optionId) {
  const last = optionIds.lastIndexOf(optionId);
  return optionIds.filter((_, index) => index !== last);
}

/** A tap on an option. Where only one can be chosen it swaps; elsewhere a full group takes no more. */
export function withPick(group, optionIds, optionId) {
  if (group.max > 1) {
    return isFull(group, optionIds) ? optionIds : [...optionIds, optionId];
  }
  const [current] = picksIn(group, optionIds);
  const others = withoutPick(optionIds, current);
  return current === optionId && group.min === 0
    ? others
    : [...others, optionId];
}

/** What a line keeps of a selection. Menu order makes equal selections equal lists. */
export const chosenModifiers = (groups, optionIds) =>
  groups.flatMap(group =>
    group.options.flatMap(({id, name, priceDeltaCents}) =>
      optionIds
        .filter(optionId => optionId === id)
        .map(optionId => ({
          groupId: group.id,
          optionId,
          name,
          priceDeltaCents,
        })),
    ),
  );

/** The menu can lose an option while a sheet or a line still has it. */
export const stillOffered = (groups, optionIds) =>
  groups.flatMap(group => picksIn(group, optionIds));

/** Why a selection cannot be ordered, if it cannot. */
export function selectionProblem(groups, optionIds) {
  const short = groups.find(group => !isMet(group, optionIds));
  if (short) {
    const chosen = picksIn(short, optionIds).length;
    return modifierText.tooFew(short.name, short.min - chosen, chosen);
  }
  const over = groups.find(
    group => picksIn(group, optionIds).length > group.max,
  );
  if (over) {
    return modifierText.tooMany(over.name, over.max);
  }
  return chosenModifiers(groups, optionIds).length < optionIds.length
    ? modifierText.gone
    : undefined;
}

export const startingPicks = (groups, settings) =>
  settings['modifier.preselectFirst']
    ? groups
        .filter(({min, max}) => min === 1 && max === 1)
        .map(group => group.options[0].id)
    : [];

export const opensSheet = (groups, settings) =>
  settings['modifier.openSheet'] === 'always'
    ? groups.length > 0
    : groups.some(group => group.min > 0);

export const confirmsItself = (groups, optionIds, settings) =>
  settings['modifier.autoConfirm'] &&
  groups.every(group => isFull(group, optionIds));

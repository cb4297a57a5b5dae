import groupBy from 'lodash/groupBy.js';
import {orderText} from '../../localization/ordering.js';

// A dish or option is shown with its category or group only if another has the same name.

const asRead = ({name}) => name.toLowerCase();

function namesInSeveral(items, placeOf) {
  const [firstPlaces, shared] = [new Map(), new Set()];
  for (const item of items) {
    const name = asRead(item);
    if (!firstPlaces.has(name)) {
      firstPlaces.set(name, placeOf(item));
    } else if (firstPlaces.get(name) !== placeOf(item)) {
      shared.add(name);
    }
  }
  return shared;
}

/** The names that occur in more than one category, among lines or `{name, categoryName}`. */
export const sharedNames = items =>
  namesInSeveral(items, item => item.categoryName);

/** A line stores this when it is ordered, so that a later menu changes no receipt. */
export const hasNamesake = (item, shared) =>
  Boolean(item.hasNamesake || shared?.has(asRead(item)));

/** "Soup", or "Salmon (Maki)". `shared` is from `sharedNames`. */
export const dishName = (item, shared) =>
  item.categoryName && hasNamesake(item, shared)
    ? orderText.inCategory(item.name, item.categoryName)
    : item.name;

/** What a line keeps as `groupNames`: by id, a product's groups that offer an option alike. */
export function groupsToName(groups) {
  const shared = namesInSeveral(
    groups.flatMap(({id, options}) => options.map(({name}) => ({name, id}))),
    option => option.id,
  );
  const alike = groups.filter(({options}) =>
    options.some(option => shared.has(asRead(option))),
  );
  return alike.length > 0
    ? {groupNames: Object.fromEntries(alike.map(({id, name}) => [id, name]))}
    : {};
}

/** A line's options, each once: "Left half: 2× Cheese", and what its picks add to the price. */
export function namedOptions({modifiers, groupNames}) {
  const alike = groupBy(modifiers, ({groupId, name, priceDeltaCents}) =>
    JSON.stringify([groupId, name, priceDeltaCents]),
  );
  return Object.values(alike).map(picks => {
    const [{groupId, name, priceDeltaCents}] = picks;
    return {
      name: orderText.option(name, picks.length, groupNames?.[groupId]),
      priceDeltaCents: priceDeltaCents * picks.length,
    };
  });
}

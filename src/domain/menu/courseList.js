import groupBy from 'lodash/groupBy.js';
import * as v from 'valibot';
import {Note} from '../limits.js';
import {settingValue} from '../settings/values.js';

// The setting's value is a list of names. Beside it, its record keeps `courses`: an id for each,
// and the place of those that were removed, since open tables may still hold their dishes.
// An id is the name that the course began with, so a line that has only a name needs no other.

export const COURSE_NAMES = 'order.courseNames';

const REMOVED_KEPT = 12;

export const Courses = v.array(v.looseObject({id: Note, name: Note}));

/** `[{id, name, isRemoved?}]` in the order of serving, from the setting's record if it has one. */
export const coursesIn = record =>
  record?.courses ??
  settingValue(COURSE_NAMES, record?.value).map(name => ({id: name, name}));

export const offeredCourses = courses =>
  courses.filter(each => !each.isRemoved);

export const courseNamed = (courses, name) =>
  courses.find(each => each.name.toLowerCase() === name.toLowerCase());

/** The courses that `others` has no name for, by the name that both lists have just before. */
function gapsIn(courses, others) {
  const isInBoth = ({name}) => courseNamed(others, name);
  return groupBy(
    courses.filter(course => !isInBoth(course)),
    course =>
      courses
        .slice(0, courses.indexOf(course))
        .findLast(isInBoth)
        ?.name.toLowerCase() ?? '',
  );
}

/** Finds renamed courses: new names that stand exactly where as many old ones stood. */
function formerSelves(before, named) {
  const gone = gapsIn(offeredCourses(before), named);
  const added = gapsIn(named, offeredCourses(before));
  return new Map(
    Object.keys(added)
      .filter(gap => gone[gap]?.length === added[gap].length)
      .flatMap(gap => added[gap].map((each, at) => [each, gone[gap][at]])),
  );
}

function unusedId(id, courses) {
  return courses.some(each => each.id === id)
    ? unusedId(`${id}+`, courses)
    : id;
}

function withRemoved(offered, before) {
  const courses = [...offered];
  const placeOf = course => courses.findIndex(({id}) => id === course?.id);
  const missing = before.filter(course => placeOf(course) < 0);
  const kept = [...offeredCourses(missing), ...missing].slice(0, REMOVED_KEPT);
  let previous;
  for (const course of before) {
    if (kept.includes(course)) {
      courses.splice(placeOf(previous) + 1, 0, {...course, isRemoved: true});
    }
    previous = placeOf(course) < 0 ? previous : course;
  }
  return courses;
}

/** The `courses` to store when the setting's record is given a new value. */
export function coursesAfter(record, value) {
  const before = coursesIn(record);
  const named = coursesIn({value});
  const renamed = formerSelves(before, named);
  const offered = [];
  for (const course of named) {
    const {name} = course;
    const known = courseNamed(before, name) ?? renamed.get(course);
    offered.push({
      id: known?.id ?? unusedId(name, [...before, ...offered]),
      name,
    });
  }
  return withRemoved(offered, before);
}

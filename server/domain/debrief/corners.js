import { v5 as createNameBasedId } from 'uuid';
import { findCornerAt, listCorners } from '../analysis/index.js';
import { compareText } from '../schedule/index.js';
import { CORNER_TAGS, PHASES } from './choices.js';

const RATING_ID_NAMESPACE = '6f1c0f0e-52a3-4c5e-9d0b-3b7e1a8c4d27';
const RATING_FIELDS = [
  ...PHASES.flatMap((phase) => [`${phase}Balance`, `${phase}Input`]),
  'confidence',
];

export const getNoteTime = (note) => note.notedAt ?? note.createdAt;
export const sortNotes = (notes) =>
  [...notes].sort((a, b) => compareText(getNoteTime(a), getNoteTime(b)));

/** Returns the fields that tie a record to `corner` through a renumbering, or to no corner. */
export function getCornerAnchor(corner) {
  return {
    corner: corner?.number ?? null,
    lat: corner?.latitude ?? null,
    lon: corner?.longitude ?? null,
  };
}

/** Two phones derive the same ID for the same corner, so their answers merge into one record. */
export function getRatingId(sessionId, { corner, lat, lon }) {
  const cornerKey = lat === null ? corner : `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return createNameBasedId(`${sessionId}/${cornerKey}`, RATING_ID_NAMESPACE);
}

function resolveCornerNumber({ corner, lat, lon }, layout) {
  const layoutCorner =
    layout && lat !== null && findCornerAt(layout, { latitude: lat, longitude: lon });
  return layoutCorner ? layoutCorner.number : corner;
}

/** A corner has several records after a merge of corners. The latest answer per field counts. */
function combineRatings(ratings) {
  const latestFirst = [...ratings].sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  const getAnswer = (field) =>
    latestFirst.find((rating) => rating[field] !== null)?.[field] ?? null;
  return Object.fromEntries([
    ...RATING_FIELDS.map((field) => [field, getAnswer(field)]),
    ...CORNER_TAGS.map((tag) => [tag, ratings.some((rating) => rating[tag])]),
  ]);
}

/**
 * Returns the corners of `layout`, or `cornerCount` numbered ones without it, each with its
 * `rating`, `ratingIds`, `isRated` and `notes`. A number beyond those stays listed while it has any.
 */
export function listDebriefCorners({ layout, cornerCount, ratings, notes }) {
  const trackCorners = layout?.corners.length
    ? listCorners(layout)
    : Array.from({ length: cornerCount }, (_, index) => ({ number: index + 1 }));
  const records = [...ratings, ...notes.filter((note) => note.corner !== null)];
  const numbersByRecord = new Map(
    records.map((record) => [record, resolveCornerNumber(record, layout)]),
  );
  const extraCorners = [...new Set(numbersByRecord.values())]
    .filter((number) => number > trackCorners.length)
    .sort((a, b) => a - b)
    .map((number) => ({ number }));

  return [...trackCorners, ...extraCorners].map((corner) => {
    const isAtCorner = (record) => numbersByRecord.get(record) === corner.number;
    const cornerRatings = ratings.filter(isAtCorner);
    const rating = combineRatings(cornerRatings);
    return {
      ...corner,
      rating,
      ratingIds: cornerRatings.map(({ id }) => id),
      isRated: Object.values(rating).some((answer) => answer !== null && answer !== false),
      notes: sortNotes(notes.filter(isAtCorner)),
    };
  });
}

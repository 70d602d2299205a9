/**
 * Iterated local search for a short path through every node of a symmetric
 * distance matrix. A path is an array of node indexes that starts at the first
 * node and ends at the last one.
 */

// Without a minimum, rounding errors make two equal paths replace each other forever.
const MIN_IMPROVEMENT = 1e-6;
const MAX_MOVED_SEGMENT_LENGTH = 3;
// One local search costs about nodeCount² comparisons, so this bounds the run time.
const SEARCH_BUDGET = 50000;
const MAX_RESTART_COUNT = 100;
// Multiples of these irrational numbers, modulo 1, spread evenly and are repeatable.
const CUT_POINT_STEPS = [2, 3, 5, 7].map(Math.sqrt);

/** @param {number[][]} distances */
export function findShortPath(distances) {
  const restartCount = Math.min(
    MAX_RESTART_COUNT,
    Math.floor(SEARCH_BUDGET / distances.length ** 2) - 1,
  );
  let bestPath = improvePath(buildNearestNeighborPath(distances), distances);
  for (let restart = 1; restart <= restartCount; restart++) {
    const path = improvePath(swapSegments(bestPath, restart), distances);
    if (sumPathLength(path, distances) < sumPathLength(bestPath, distances)) {
      bestPath = path;
    }
  }
  return bestPath;
}

function sumPathLength(path, distances) {
  let length = 0;
  for (let index = 1; index < path.length; index++) {
    length += distances[path[index - 1]][path[index]];
  }
  return length;
}

function buildNearestNeighborPath(distances) {
  const path = [0];
  let unvisitedNodes = [...distances.keys()].slice(1, -1);
  while (unvisitedNodes.length > 0) {
    const row = distances[path[path.length - 1]];
    const nearestNode = unvisitedNodes.reduce((nearest, node) =>
      row[node] < row[nearest] ? node : nearest,
    );
    path.push(nearestNode);
    unvisitedNodes = unvisitedNodes.filter(node => node !== nearestNode);
  }
  return [...path, distances.length - 1];
}

/** Double-bridge move: leaves a local optimum by a change that no single move below undoes. */
function swapSegments(path, restart) {
  const [cut1, cut2, cut3, cut4] = CUT_POINT_STEPS.map(
    step => 1 + Math.floor(((restart * step) % 1) * (path.length - 1)),
  ).sort((left, right) => left - right);
  return [
    ...path.slice(0, cut1),
    ...path.slice(cut3, cut4),
    ...path.slice(cut2, cut3),
    ...path.slice(cut1, cut2),
    ...path.slice(cut4),
  ];
}

/** Changes `path` in place until no move shortens it. */
function improvePath(path, distances) {
  let hasImproved = true;
  while (hasImproved) {
    hasImproved =
      reverseSegments(path, distances) || moveSegments(path, distances);
  }
  return path;
}

/** One 2-opt pass. Returns whether it shortened `path`. */
function reverseSegments(path, distances) {
  const endIndex = path.length - 1;
  let hasImproved = false;
  for (let first = 1; first < endIndex; first++) {
    const fromPrevious = distances[path[first - 1]];
    for (let last = first + 1; last < endIndex; last++) {
      const fromNext = distances[path[last + 1]];
      const removed = fromPrevious[path[first]] + fromNext[path[last]];
      const added = fromPrevious[path[last]] + fromNext[path[first]];
      if (removed - added > MIN_IMPROVEMENT) {
        const segment = path.slice(first, last + 1).reverse();
        path.splice(first, segment.length, ...segment);
        hasImproved = true;
      }
    }
  }
  return hasImproved;
}

/** One Or-opt pass. Returns whether it shortened `path`. */
function moveSegments(path, distances) {
  let hasImproved = false;
  for (let length = 1; length <= MAX_MOVED_SEGMENT_LENGTH; length++) {
    for (let first = 1; first + length < path.length; first++) {
      if (moveSegment(path, distances, first, length)) {
        hasImproved = true;
      }
    }
  }
  return hasImproved;
}

/** Reinserts one segment where it adds least, in either direction. Returns whether it moved. */
function moveSegment(path, distances, first, length) {
  const segment = path.splice(first, length);
  const fromHead = distances[segment[0]];
  const fromTail = distances[segment[length - 1]];
  let best = {index: first, isReversed: false};
  const currentCost =
    fromHead[path[first - 1]] +
    fromTail[path[first]] -
    distances[path[first - 1]][path[first]];
  const requiredCost = currentCost - MIN_IMPROVEMENT;
  let bestCost = requiredCost;
  for (let index = 1; index < path.length; index++) {
    const previous = path[index - 1];
    const next = path[index];
    const forward = fromHead[previous] + fromTail[next];
    const backward = fromTail[previous] + fromHead[next];
    const isReversed = backward < forward;
    const cost = (isReversed ? backward : forward) - distances[previous][next];
    if (cost < bestCost) {
      bestCost = cost;
      best = {index, isReversed};
    }
  }
  path.splice(
    best.index,
    0,
    ...(best.isReversed ? segment.reverse() : segment),
  );
  return bestCost < requiredCost;
}

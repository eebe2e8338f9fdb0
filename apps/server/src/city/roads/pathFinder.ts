import FlatQueue from 'flatqueue';

interface SearchGraph {
  size: number;
  forEachStep(from: number, step: (to: number, lengthM: number) => void): void;
  /** Never more than the true distance from the node to the goal. */
  lowerBoundM(node: number): number;
}

interface PathFinder {
  /** Forgets the last search. */
  startAt(node: number): void;
  /** Searches until the goal is reached, and gives the shortest ride to it, or Infinity. */
  searchTo(goal: number): number;
  /** Keeps what is known from the start, for a goal that has moved and is now a step from `neighbours`. */
  moveGoal(goal: number, neighbours: number[]): void;
  /** The nodes from the start to one that was reached. */
  pathTo(node: number): number[];
  /** How far the search rode to this node: the shortest ride, if it went on from there. */
  reachedM(node: number): number;
}

const NONE = -1;

/** A* over numbered nodes. */
export function createPathFinder(graph: SearchGraph): PathFinder {
  const bestM = new Float64Array(graph.size).fill(Infinity);
  const previous = new Int32Array(graph.size);
  const isOpen = new Uint8Array(graph.size);
  const queue = new FlatQueue<number>();
  let reached: number[] = [];
  let current = NONE;

  function reach(node: number, metres: number): void {
    if (bestM[node] === Infinity) reached.push(node);
    bestM[node] = metres;
    previous[node] = current;
    isOpen[node] = 1;
    queue.push(node, metres + graph.lowerBoundM(node));
  }

  function step(to: number, lengthM: number): void {
    const metres = bestM[current]! + lengthM;
    if (metres < bestM[to]!) reach(to, metres);
  }

  return {
    startAt(node) {
      for (const known of reached) bestM[known] = Infinity;
      reached = [];
      queue.clear();
      current = NONE;
      reach(node, 0);
    },
    searchTo(goal) {
      while (queue.length > 0 && (current = queue.pop()!) !== goal) {
        // A node is queued again for each shorter way to it.
        if (!isOpen[current]) continue;
        isOpen[current] = 0;
        graph.forEachStep(current, step);
      }
      return bestM[goal]!;
    },
    moveGoal(goal, neighbours) {
      bestM[goal] = Infinity;
      isOpen[goal] = 0;
      for (const node of neighbours) isOpen[node] = 1;
      queue.clear();
      for (const node of reached) if (isOpen[node]) queue.push(node, bestM[node]! + graph.lowerBoundM(node));
    },
    pathTo(node) {
      const path: number[] = [];
      for (let at = node; at !== NONE; at = previous[at]!) path.push(at);
      return path.reverse();
    },
    reachedM: (node) => bestM[node]!,
  };
}

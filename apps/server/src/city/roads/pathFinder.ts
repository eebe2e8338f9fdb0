import type { Graph, Link, Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';

interface SearchGraph {
  size: number;
  forEachStep(from: number, step: (to: number, lengthM: number) => void): void;
  /** Never more than the true distance from the node to the goal. */
  lowerBoundM(node: number): number;
}

interface PathFinder {
  /** The nodes from start to goal, or none. */
  find(start: number, goal: number): number[];
  /** How far the last search rode to this node: the shortest ride, if it went on from there. */
  reachedM(node: number): number;
}

/**
 * A* over numbered nodes.
 * ngraph.path reads a graph through two methods only. Answering them from typed arrays spares the server
 * a few hundred thousand objects, and the time to build them at every start.
 */
export function createPathFinder(graph: SearchGraph): PathFinder {
  const nodes = Array.from({ length: graph.size }, (_, id): Node<number> => ({ id, data: id, links: null }));
  const link: Link<number> = { id: '', fromId: 0, toId: 0, data: 0 };
  const bestM = new Float64Array(graph.size);
  const reachedBy = new Float64Array(graph.size);
  let searches = 0;
  const reachedM = (node: number): number => (reachedBy[node] === searches ? bestM[node]! : Infinity);

  function reach(node: number, metres: number): void {
    reachedBy[node] = searches;
    bestM[node] = metres;
  }

  const view: Pick<Graph<number, number>, 'getNode' | 'forEachLinkedNode'> = {
    getNode: (id) => nodes[id as number],
    forEachLinkedNode(id, visit) {
      const fromM = bestM[id as number]!;
      graph.forEachStep(id as number, (to, lengthM) => {
        // Half of all steps gain nothing, and the library takes far longer to see that.
        if (fromM + lengthM >= reachedM(to)) return;
        reach(to, fromM + lengthM);
        link.data = lengthM;
        visit(nodes[to]!, link);
      });
    },
  };
  const finder = aStar(view as Graph<number, number>, {
    oriented: true,
    distance: (_to, _from, { data }) => data,
    heuristic: ({ data }) => graph.lowerBoundM(data),
  });

  function find(start: number, goal: number): number[] {
    searches++;
    reach(start, 0);
    return finder
      .find(start, goal)
      .map(({ data }) => data)
      .reverse();
  }
  return { find, reachedM };
}

import type { Graph, Link, Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';

interface SearchGraph {
  size: number;
  forEachStep(from: number, step: (to: number, lengthM: number) => void): void;
  /** Never more than the true distance from the node to the goal. */
  lowerBoundM(node: number): number;
}

/**
 * A* over numbered nodes; returns the nodes from start to goal, or none.
 * ngraph.path reads a graph through two methods only. Answering them from typed arrays spares the server
 * a few hundred thousand objects, and the time to build them at every start.
 */
export function createPathFinder(graph: SearchGraph): (start: number, goal: number) => number[] {
  const nodes = Array.from({ length: graph.size }, (_, id): Node<number> => ({ id, data: id, links: null }));
  const link: Link<number> = { id: '', fromId: 0, toId: 0, data: 0 };
  const view: Pick<Graph<number, number>, 'getNode' | 'forEachLinkedNode'> = {
    getNode: (id) => nodes[id as number],
    forEachLinkedNode: (id, visit) =>
      graph.forEachStep(id as number, (to, lengthM) => {
        link.data = lengthM;
        visit(nodes[to]!, link);
      }),
  };
  const finder = aStar(view as Graph<number, number>, {
    oriented: true,
    distance: (_to, _from, { data }) => data,
    heuristic: ({ data }) => graph.lowerBoundM(data),
  });
  return (start, goal) =>
    finder
      .find(start, goal)
      .map(({ data }) => data)
      .reverse();
}

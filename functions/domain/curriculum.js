const CURRICULUM_LEVELS = ['subject', 'chapter', 'topic'];

/** Returns the level under `parent` (null for a course's root), or undefined under a topic. */
export function getChildLevel(parent) {
  return CURRICULUM_LEVELS[CURRICULUM_LEVELS.indexOf(parent?.level) + 1];
}

/** Returns the path from a subject down to the node `nodeId`; empty if there is no such node. */
export function listAncestry(nodes, nodeId) {
  const node = nodes.find(({ id }) => id === nodeId);
  return node ? [...listAncestry(nodes, node.parentId), node] : [];
}

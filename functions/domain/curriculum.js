export const CURRICULUM_LEVELS = ['subject', 'chapter', 'topic'];

/** Returns the level under `parent` (null for a course's root), or undefined under a topic. */
export function getChildLevel(parent) {
  return CURRICULUM_LEVELS[CURRICULUM_LEVELS.indexOf(parent?.level) + 1];
}

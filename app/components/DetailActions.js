import { ActionMenu } from './ActionMenu';
import { HeaderButton } from './ScreenHeader';

/** The header buttons of a detail screen: Edit, if allowed, and a menu of the other `actions`. */
export function DetailActions({ title, editAction, actions }) {
  return (
    <>
      {editAction && <HeaderButton {...editAction} />}
      <ActionMenu variant="translucent" title={title} actions={actions} />
    </>
  );
}

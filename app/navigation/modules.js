import { hasPermission } from '@batchslate/functions/domain/permissions';
import { STACK_ROUTES } from './routes';

/** What the tab bar, the drawer and Home's tiles offer. A module with a `gradient` has a tile. */
export const MODULES = [
  { route: 'Home', label: 'Home', icon: 'home' },
  { route: 'Batches', label: 'Batches', icon: 'albums' },
  { route: 'Evaluations', label: 'Evaluations', icon: 'ribbon' },
  { route: 'Students', label: 'Students', icon: 'people' },
  { route: 'Requests', label: 'Requests', icon: 'person-add' },
  { route: 'Timetable', label: 'Timetable', icon: 'calendar', gradient: 'violet' },
  { route: 'Courses', label: 'Courses', icon: 'library', gradient: 'cyan' },
  { route: 'Content', label: 'Content', icon: 'play-circle', gradient: 'amber' },
  { route: 'Exams', label: 'Exams', icon: 'document-text', gradient: 'rose' },
  {
    route: 'Announcements',
    label: 'Announcements',
    tileLabel: 'Announce',
    icon: 'megaphone',
    gradient: 'indigo',
  },
  { route: 'Banners', label: 'Banners', icon: 'images', gradient: 'rose' },
  { route: 'Export', label: 'Export', icon: 'download', gradient: 'cyan' },
  { route: 'Staff', label: 'Staff & roles', tileLabel: 'Staff', icon: 'shield-checkmark', gradient: 'amber' },
  { route: 'AuditLog', label: 'Audit log', icon: 'receipt' },
  { route: 'UnsentWork', label: 'Waiting to sync', icon: 'sync' },
  { route: 'Settings', label: 'Settings', icon: 'settings', gradient: 'violet' },
];

export function canOpenRoute(staff, routeName) {
  const permission = STACK_ROUTES[routeName]?.permission;
  return !permission || hasPermission(staff, permission);
}

export function listModules(staff) {
  return MODULES.filter(({ route }) => canOpenRoute(staff, route));
}

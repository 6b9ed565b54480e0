import { AuditList } from '../../components/AuditList';
import { Screen } from '../../components/Screen';
import { usePagedDocuments } from '../../hooks/useDocuments';

export function AuditLogScreen() {
  return (
    <Screen title="Audit log" subtitle="Who did what, newest first">
      <AuditList query={usePagedDocuments('auditLog')} />
    </Screen>
  );
}

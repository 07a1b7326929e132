export interface Person {
  id: string;
  name: string;
}

export interface AuditFilters {
  actor?: Person;
  member?: Person;
  from?: string;
  to?: string;
}

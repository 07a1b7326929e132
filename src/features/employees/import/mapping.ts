import type { ImportColumn, ImportField, MemberImport } from '@/store/api';

/** Matches the column at `index` to `field`, and leaves out the column that had that field. */
export function assignField(columns: ImportColumn[], index: number, field: string): ImportColumn[] {
  return columns.map((column) => {
    if (column.index === index) return { ...column, field };
    return column.field === field ? { ...column, field: '' } : column;
  });
}

/** Returns the `mapping` parameter that names the field of every column. */
export function formatMapping(columns: ImportColumn[]): string {
  return columns.map(({ index, field }) => `${index}=${field}`).join(',');
}

/** Returns the required fields that no column is matched to. */
export function listMissingFields({ fields, columns }: MemberImport): ImportField[] {
  const isMatched = (field: string) => columns.some((column) => column.field === field);
  // Rows with manual attendance need no mobile number.
  const isOptional = (field: string) => field === 'mobile' && isMatched('attendanceMode');
  return fields.filter(({ field, required }) => required && !isMatched(field) && !isOptional(field));
}

export function getFieldLabel(fields: ImportField[], field: string): string | undefined {
  return fields.find((candidate) => candidate.field === field)?.label;
}

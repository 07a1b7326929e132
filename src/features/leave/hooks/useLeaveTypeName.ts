import { useTranslation } from 'react-i18next';

const DEFAULT_TYPE_NAMES = ['Casual', 'Sick', 'Unpaid'] as const;

/** Returns a function that translates the names of a new company's leave types, and keeps any other name. */
export function useLeaveTypeName(): (name: string) => string {
  const { t } = useTranslation('leave');
  return (name) => {
    const defaultName = DEFAULT_TYPE_NAMES.find((candidate) => candidate === name);
    return defaultName ? t(`defaultTypes.${defaultName}`) : name;
  };
}

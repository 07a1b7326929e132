import { useTranslation } from 'react-i18next';

import type { Option } from '@/shared/components/option';
import { formatMoney } from '@/shared/format/money';
import type { PfWageCaps, RuleSet, RuleSetComparison } from '@/store/api';

const RULE_SETS: RuleSet[] = ['labourCode', 'basicPay'];

/** Describes both rule sets, with the team's totals under each when `comparison` has salaries to compare. */
export function useRuleSetOptions(caps: PfWageCaps, comparison?: RuleSetComparison): Option<RuleSet>[] {
  const { t } = useTranslation('payroll');
  return RULE_SETS.map((ruleSet) => {
    const lines = [t(`ruleSets.${ruleSet}.description`, { cap: formatMoney(caps[ruleSet]) })];
    if (comparison?.differs) {
      const { net, employerContributions } = comparison[ruleSet];
      lines.push(t('rules.outcome', { net: formatMoney(net), employer: formatMoney(employerContributions) }));
    }
    return { value: ruleSet, label: t(`ruleSets.${ruleSet}.label`), description: lines.join('\n\n') };
  });
}

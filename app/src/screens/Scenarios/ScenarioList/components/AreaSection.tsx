import type { ScenarioSummary } from '@droplight/core/contract/scenarios';
import type { AreaCode } from '@droplight/core/rules/areas';
import { countWhere } from '@droplight/core/rules/collections';
import { formatCount } from '@droplight/core/rules/text';
import { useState, type ReactElement } from 'react';
import { AppText, Column, Icon, IconTile, Touchable } from '../../../../components/atoms';
import { useArea } from '../../../../hooks/useAreas';
import { createThemedStyles } from '../../../../theme';
import { ScenarioCard } from './ScenarioCard';

interface AreaSectionProps {
  areaCode: AreaCode;
  scenarios: ScenarioSummary[];
  isInitiallyExpanded: boolean;
}

export function AreaSection({
  areaCode,
  scenarios,
  isInitiallyExpanded,
}: AreaSectionProps): ReactElement {
  const styles = useStyles();
  const area = useArea(areaCode);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const gradedCount = countWhere(scenarios, ({ bestGrade }) => bestGrade !== null);
  const caseCount = formatCount(scenarios.length, 'case');
  const easiestFirst = [...scenarios].sort((a, b) => a.difficulty - b.difficulty);

  return (
    <Column gap={10} style={!isExpanded && styles.collapsed}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        <IconTile icon={areaCode} tone={areaCode} size={40} />
        <Column isFlexible gap={2}>
          <AppText variant="strong">{`${areaCode} ${area?.name ?? ''}`}</AppText>
          <AppText variant="caption">
            {gradedCount > 0 ? `${gradedCount} of ${caseCount} worked` : caseCount}
          </AppText>
        </Column>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} color="muted" />
      </Touchable>
      {isExpanded &&
        easiestFirst.map((scenario) => <ScenarioCard key={scenario.id} scenario={scenario} />)}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  collapsed: { paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.hairline },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 16 },
}));

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  Touchable,
} from '../../../../components/atoms';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';

const SHORTCUTS = [
  {
    tab: 'Tests',
    icon: 'clipboard',
    tone: 'A1',
    title: 'Take a test',
    detail: 'Warm-ups and timed full tests',
  },
  {
    tab: 'Cards',
    icon: 'cards',
    tone: 'A4',
    title: 'Flip cards',
    detail: 'One concept, then a quick quiz',
  },
  {
    tab: 'Diagnose',
    icon: 'wrench',
    tone: 'A2',
    title: 'Work a case',
    detail: 'Find the fault and get graded',
  },
  {
    tab: 'Challenge',
    icon: 'trophy',
    tone: 'A5',
    title: 'Play a match',
    detail: 'Go head to head with another tech',
  },
] as const;

export function ShortcutGrid(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Row gap={8} align="stretch" isWrapping>
      {SHORTCUTS.map(({ tab, icon, tone, title, detail }) => (
        <Card key={tab} padding={0} style={styles.tile}>
          <Touchable
            onPress={() => navigation.navigate('Tabs', { screen: tab })}
            style={styles.content}
          >
            <Row justify="space-between">
              <IconTile icon={icon} tone={tone} />
              <Icon name="chevronRight" size={16} color="muted" />
            </Row>
            <Column gap={2}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="caption">{detail}</AppText>
            </Column>
          </Touchable>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  content: { flexGrow: 1, padding: 14, gap: 10 },
});

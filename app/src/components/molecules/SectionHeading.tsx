import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row } from '../atoms';

interface SectionHeadingProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, link }: SectionHeadingProps): ReactElement {
  return (
    <Row gap={12} style={link ? styles.withLink : styles.plain}>
      <AppText role="heading" variant="heading" isFlexible>
        {title}
      </AppText>
      {link && <Button variant="link" {...link} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: 8 },
  // The link's touch target is taller than the text; the margins keep both variants aligned.
  withLink: { marginTop: -4, marginBottom: -12 },
});

import type { ReactElement } from 'react';
import { Clipboard, Share, View } from 'react-native';
import { Button, Card, Row } from '../../../../components/atoms';
import { CodeCells } from '../../../../components/molecules';
import { useNotice } from '../../../../components/organisms';
import { createThemedStyles } from '../../../../theme';
import { formatInvitation } from '../../invitation';

export function CodeCard({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const showNotice = useNotice();

  function copyCode(): void {
    Clipboard.setString(code);
    showNotice({ kind: 'success', message: 'Code copied' });
  }

  function shareCode(): void {
    // The share sheet can be unavailable, on a managed phone for example.
    Share.share({ message: formatInvitation(code) }).catch(copyCode);
  }

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`Match code ${Array.from(code).join(' ')}`}>
        <CodeCells value={code} length={code.length} />
      </View>
      <Row gap={8}>
        <Button label="Copy" icon="copy" variant="neutral" isFlexible onPress={copyCode} />
        <Button label="Share" icon="share" isFlexible onPress={shareCode} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent },
}));

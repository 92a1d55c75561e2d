import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';

import { colors, radii, spacing } from '../theme';
import Card from './Card';
import Row from './Row';
import Text from './Text';

const SLOW_NOTICE_DELAY_MS = 4000;

function Block({ width = '100%', height }: { width?: DimensionValue; height: number }) {
  return <View style={[styles.block, { width, height }]} />;
}

function Lines() {
  return (
    <View style={styles.lines}>
      <Block width="60%" height={14} />
      <Block width="40%" height={12} />
    </View>
  );
}

function RowContent() {
  return (
    <Row gap={spacing.md}>
      <Block width={52} height={52} />
      <View style={styles.fill}>
        <Lines />
      </View>
    </Row>
  );
}

function RowShape() {
  return (
    <Card>
      <RowContent />
    </Card>
  );
}

function PlainRowShape() {
  return (
    <View style={styles.plainRow}>
      <RowContent />
    </View>
  );
}

function CardShape() {
  return (
    <Card style={styles.card}>
      <Block height={130} />
      <Lines />
    </Card>
  );
}

function GridShape() {
  return (
    <Row gap={spacing.md}>
      <View style={styles.fill}>
        <CardShape />
      </View>
      <View style={styles.fill}>
        <CardShape />
      </View>
    </Row>
  );
}

function DetailShape() {
  return (
    <>
      <Block height={200} />
      <Lines />
      <Block height={76} />
      <Lines />
    </>
  );
}

function MessagesShape() {
  return (
    <>
      <Block width="70%" height={72} />
      <View style={styles.reply}>
        <Block width="55%" height={52} />
      </View>
    </>
  );
}

const SHAPES = {
  rows: RowShape,
  plainRows: PlainRowShape,
  cards: CardShape,
  grid: GridShape,
  detail: DetailShape,
  messages: MessagesShape,
};
const DEFAULT_COUNTS = { rows: 6, plainRows: 6, cards: 3, grid: 3, detail: 1, messages: 3 };

export type SkeletonShape = keyof typeof SHAPES;

export default function Skeleton({ shape, count }: { shape: SkeletonShape; count?: number }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const Shape = SHAPES[shape];
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {isSlow && (
        <Text variant="metadata" isCentered>
          {t('common.slowConnection')}
        </Text>
      )}
      {Array.from({ length: count ?? DEFAULT_COUNTS[shape] }, (_, index) => (
        <Shape key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radii.thumbnail, backgroundColor: colors.border },
  lines: { gap: spacing.sm },
  card: { gap: spacing.md },
  plainRow: { paddingTop: spacing.sm },
  fill: { flex: 1 },
  reply: { alignItems: 'flex-end' },
});

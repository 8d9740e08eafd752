import { Image, StyleSheet } from 'react-native';
import type { TNode } from '@native-html/render';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FIGURE_URL_PREFIX } from '@certame/contract';

import { useFigure } from '../../hooks/content/useFigure';
import { CORNER, GAP } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { BLOCK_MARGIN } from './markdownStyles';

export function FigureRenderer({ tnode }: { tnode: TNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { src: url = '', alt: description = '' } = tnode.attributes;
  const hash = url.slice(FIGURE_URL_PREFIX.length);
  const { data: figure, isError, refetch } = useFigure(hash);

  if (isError) {
    return (
      <Notice tone="warning" icon="missingFigure" message={t('question.figure.unavailable')}>
        <Button
          label={t('common.retry')}
          variant="outlined"
          size="small"
          onPress={() => void refetch()}
        />
      </Notice>
    );
  }
  if (!figure) return <LoadingState />;
  return (
    <Touchable
      aria-label={t('question.figure.open', { description })}
      onPress={() => navigation.navigate('Figure', { hash, description })}
      style={styles.container}
    >
      <Image
        aria-hidden
        source={{ uri: figure.dataUri }}
        style={[
          styles.image,
          { maxWidth: figure.width, aspectRatio: figure.width / figure.height },
        ]}
      />
      <Row gap="xs">
        <Icon name="zoomIn" size={14} />
        <Typography variant="caption" tone="neutral">
          {t('question.figure.hint')}
        </Typography>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: GAP.xs, marginVertical: BLOCK_MARGIN },
  image: { width: '100%', borderRadius: CORNER.tile },
});
